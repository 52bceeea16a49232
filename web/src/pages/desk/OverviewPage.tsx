import {
  AudioLines,
  BellRing,
  Flag,
  History,
  ListOrdered,
  type LucideIcon,
  Moon,
  RadioTower,
  Send,
  Sun,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { useGetEditorOverviewQuery, useListAuditEntriesQuery } from 'src/api/generated';
import { formatTimeAgo } from 'src/utils/portTime';
import { formatCount } from 'src/utils/text';
import { Banner } from 'web/components/Banner';
import { LinkButton } from 'web/components/Button';
import { ListRow } from 'web/components/ListRow';
import { Page, Section } from 'web/components/Page';
import { Pill } from 'web/components/Pill';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { useAccount } from 'web/features/auth/account';
import {
  type CheckName,
  runStatusChecks,
  type StatusCheck,
} from 'web/features/overview/statusChecks';
import { useNow } from 'web/hooks/useNow';

// No event announces a change of these two resources.
const POLLED = { refetchOnMountOrArgChange: true, pollingInterval: 30_000 };
const RECENT_CHANGE_COUNT = 4;

const TILES: Record<CheckName, { title: string; icon: LucideIcon; path?: string }> = {
  Day: { title: 'Day board', icon: Sun, path: '/desk/boards' },
  Night: { title: 'Night board', icon: Moon, path: '/desk/boards' },
  spins: { title: 'Spins', icon: ListOrdered, path: '/desk/uploads/spins' },
  ais: { title: 'AIS feed', icon: RadioTower, path: '/ships' },
  push: { title: 'Pushes', icon: BellRing },
  reports: { title: 'Reports', icon: Flag, path: '/desk/moderation' },
};

function describeChecks(checks: StatusCheck[]): string {
  const problemCount = checks.filter(({ problem }) => problem).length;
  if (problemCount === 0) return 'Nothing needs attention.';
  return `${formatCount(problemCount, 'item needs', 'items need')} attention.`;
}

export function OverviewPage(): ReactNode {
  const nowMs = useNow();
  const { dispatchSchedule } = useAccount().referenceData;
  const overviewQuery = useGetEditorOverviewQuery(undefined, POLLED);
  const overview = overviewQuery.currentData;
  const checks = overview && runStatusChecks(overview, dispatchSchedule, nowMs);

  return (
    <Page
      title="Overview"
      description={checks ? describeChecks(checks) : 'What needs attention.'}
      actions={
        <>
          <LinkButton variant="tinted" icon={AudioLines} to="/desk/tapes/new">
            Upload a tape
          </LinkButton>
          <LinkButton variant="primary" icon={Send} to="/desk/boards/new">
            Publish a board
          </LinkButton>
        </>
      }
    >
      {dispatchSchedule.length === 0 && (
        <Banner tone="warning">
          Workers have no countdown until you{' '}
          <Link to="/desk/dispatch-times">set the dispatch times</Link>.
        </Banner>
      )}
      <QueryBoundary query={overviewQuery}>
        {() => (
          <div className="tiles">
            {checks?.map((check) => (
              <StatusTile key={check.name} check={check} />
            ))}
          </div>
        )}
      </QueryBoundary>
      <RecentChanges />
    </Page>
  );
}

function StatusTile({
  check: { name, value, detail, problem },
}: {
  check: StatusCheck;
}): ReactNode {
  const { title, icon: Icon, path } = TILES[name];
  const content = (
    <>
      <span className="row spread">
        <strong className="dot-label">
          <Icon className="accent" size={18} />
          {title}
        </strong>
        <Pill tone={problem ? 'warning' : 'success'}>{problem ?? 'OK'}</Pill>
      </span>
      <span className="value">{value}</span>
      <span className="caption">{detail}</span>
    </>
  );

  if (!path) return <div className="card status-tile">{content}</div>;
  return (
    <Link className="card status-tile" to={path}>
      {content}
    </Link>
  );
}

function RecentChanges(): ReactNode {
  const entries = useListAuditEntriesQuery({}, POLLED).currentData?.items ?? [];
  if (entries.length === 0) return null;

  return (
    <Section title="Recent changes" detail={<Link to="/desk/audit-log">See all</Link>}>
      <div className="card list">
        {entries.slice(0, RECENT_CHANGE_COUNT).map(({ id, action, editorEmail, createdAt }) => (
          <ListRow
            key={id}
            tile={<History size={18} />}
            title={action}
            subtitle={editorEmail ?? 'Deleted account'}
            trailing={<span className="caption">{formatTimeAgo(createdAt)}</span>}
          />
        ))}
      </div>
    </Section>
  );
}
