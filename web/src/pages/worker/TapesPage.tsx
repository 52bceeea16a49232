import { AudioLines, Moon, Sun } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { type TapeSummary, useListTapesQuery } from 'src/api/generated';
import { BOARD_KIND_LABELS } from 'src/features/dispatch/boardSummary';
import { formatPlaybackTime } from 'src/features/tapes/tapeText';
import { groupBy } from 'src/utils/collections';
import { formatRelativeDate } from 'src/utils/plainDate';
import { formatPortDateTime } from 'src/utils/portTime';
import { CursorPager, useCursorPaging } from 'web/components/CursorPager';
import { EmptyState } from 'web/components/EmptyState';
import { ListRow } from 'web/components/ListRow';
import { Page, Section } from 'web/components/Page';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { formatIdentity } from 'web/features/dispatch/boardIdentity';
import { TapePlayer } from 'web/features/tapes/TapePlayer';
import { useToday } from 'web/hooks/useNow';

export function TapesPage(): ReactNode {
  const paging = useCursorPaging<string>();
  const pageQuery = useListTapesQuery({ cursor: paging.cursor });

  return (
    <Page title="Tapes" description="Play the early and final hotline recordings, or read them.">
      <QueryBoundary query={pageQuery}>
        {({ items, nextCursor }) =>
          items[0] ? (
            <TapeBrowser tapes={items} firstTape={items[0]}>
              <CursorPager paging={paging} nextCursor={nextCursor} />
            </TapeBrowser>
          ) : (
            <EmptyState
              icon={AudioLines}
              title="No tapes yet"
              message="A tape appears here as soon as it is posted."
            />
          )
        }
      </QueryBoundary>
    </Page>
  );
}

interface TapeBrowserProps {
  tapes: TapeSummary[];
  firstTape: TapeSummary;
  children: ReactNode;
}

function TapeBrowser({ tapes, firstTape, children }: TapeBrowserProps): ReactNode {
  const today = useToday();
  // Held in state, so that a newly posted tape does not interrupt the one that is playing.
  const [selectedId, setSelectedId] = useState(firstTape.id);
  const selectedTape = tapes.find(({ id }) => id === selectedId) ?? firstTape;

  function selectTape(tapeId: string): void {
    setSelectedId(tapeId);
    scrollTo({ top: 0, behavior: 'smooth' });
  }

  return (
    <div className="split panel-last">
      <section className="card stack sticky-panel">
        <h2 className="value">{formatIdentity(selectedTape, 'tape')}</h2>
        <TapePlayer tapeId={selectedTape.id} />
      </section>
      <div className="stack">
        {[...groupBy(tapes, ({ date }) => date)].map(([date, tapesOfDate]) => (
          <Section key={date} title={formatRelativeDate(date, today)}>
            <div className="card list">
              {tapesOfDate.map(({ id, session, kind, publishedAt, durationMs }) => (
                <ListRow
                  key={id}
                  tile={session === 'Day' ? <Sun size={20} /> : <Moon size={20} />}
                  title={`${BOARD_KIND_LABELS[kind]} ${session} tape`}
                  subtitle={`Posted ${formatPortDateTime(publishedAt)}`}
                  trailing={formatPlaybackTime(durationMs)}
                  isSelected={id === selectedTape.id}
                  onClick={() => selectTape(id)}
                />
              ))}
            </div>
          </Section>
        ))}
        {children}
      </div>
    </div>
  );
}
