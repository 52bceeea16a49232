import { Bell, type LucideIcon, Megaphone } from 'lucide-react';
import type { ReactNode } from 'react';

import { type Notice, useListAlertsQuery, useListAnnouncementsQuery } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { NOTICE_KIND_LABELS } from 'src/features/alerts/noticeLabels';
import { formatValidity, getNoticeStatus } from 'src/features/alerts/noticeTiming';
import { formatTimeAgo } from 'src/utils/portTime';
import { joinDetails } from 'src/utils/text';
import { EmptyState } from 'web/components/EmptyState';
import { Page, Section } from 'web/components/Page';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { useAccount } from 'web/features/auth/account';
import { NoticeStatusPill } from 'web/features/resources/NoticeStatusPill';
import { useNow } from 'web/hooks/useNow';

export function AlertsPage(): ReactNode {
  return (
    <Page title="Alerts and announcements" description="Newest first.">
      <div className="halves">
        <NoticeList
          title="Alerts"
          icon={Bell}
          emptyMessage="Gate alerts, closures, hoot notices and low tides appear here."
          query={useListAlertsQuery()}
        />
        <NoticeList
          title="Announcements"
          icon={Megaphone}
          emptyMessage="News for every worker appears here."
          query={useListAnnouncementsQuery()}
        />
      </div>
    </Page>
  );
}

interface NoticeListProps {
  title: string;
  icon: LucideIcon;
  emptyMessage: string;
  query: QueryState<Notice[]>;
}

function NoticeList({ title, icon, emptyMessage, query }: NoticeListProps): ReactNode {
  return (
    <Section title={title}>
      <QueryBoundary query={query}>
        {(notices) =>
          notices.length === 0 ? (
            <EmptyState icon={icon} title={`No ${title.toLowerCase()}`} message={emptyMessage} />
          ) : (
            notices.map((notice) => <NoticeCard key={notice.id} notice={notice} />)
          )
        }
      </QueryBoundary>
    </Section>
  );
}

function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  const nowMs = useNow();
  const { terminalsById } = useAccount().tables;
  const isAlert = notice.kind !== 'announcement';
  const status = getNoticeStatus(notice, nowMs);
  const validity = formatValidity(notice, nowMs);

  return (
    <article className="card notice">
      <div className="row spread">
        <span className="caption">
          {joinDetails(
            isAlert && NOTICE_KIND_LABELS[notice.kind],
            terminalsById.get(notice.terminalId ?? '')?.name,
            formatTimeAgo(notice.publishedAt, nowMs),
          )}
        </span>
        {(isAlert || status === 'expired') && <NoticeStatusPill status={status} />}
      </div>
      <h3>{notice.title}</h3>
      {notice.body && <p className="plain-text muted">{notice.body}</p>}
      {validity && <strong className="caption">{validity}</strong>}
    </article>
  );
}
