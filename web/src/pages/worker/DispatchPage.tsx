import { ClipboardList } from 'lucide-react';
import type { ReactNode } from 'react';

import { useGetBoardByDateQuery, useGetLatestBoardQuery } from 'src/api/generated';
import { getCurrentDispatches } from 'src/features/dispatch/dispatchSchedule';
import { useBoardChoice } from 'src/features/dispatch/useBoardChoice';
import { formatLongDate } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';
import { EmptyState } from 'web/components/EmptyState';
import { Page } from 'web/components/Page';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { SegmentedControl } from 'web/components/SegmentedControl';
import { DayStepper } from 'web/components/Stepper';
import { useAccount } from 'web/features/auth/account';
import { SESSION_OPTIONS } from 'web/features/dispatch/boardIdentity';
import { BoardJobs } from 'web/features/dispatch/BoardJobs';
import { CountdownCard } from 'web/features/dispatch/CountdownCard';
import { useNow } from 'web/hooks/useNow';

export function DispatchPage(): ReactNode {
  const { referenceData } = useAccount();
  const nowMs = useNow();
  const today = getPortDate(nowMs);
  const current = getCurrentDispatches(referenceData.dispatchSchedule, nowMs);
  const [{ session, date: chosenDate }, setChoice] = useBoardChoice(current, today);

  const latestQueries = {
    Day: useGetLatestBoardQuery({ session: 'Day' }),
    Night: useGetLatestBoardQuery({ session: 'Night' }),
  };
  const latestDate = latestQueries[session].currentData?.date ?? today;
  // Tomorrow's board can be out while today's dispatch is still the current one.
  const dispatchDate = current.dates[session] ?? latestDate;
  const defaultDate = latestDate < dispatchDate ? latestDate : dispatchDate;
  const date = chosenDate ?? defaultDate;
  const datedQuery = useGetBoardByDateQuery({ session, date }, { skip: date === latestDate });
  const boardQuery = date === latestDate ? latestQueries[session] : datedQuery;
  const knownBoards = [latestQueries.Day, latestQueries.Night, boardQuery].flatMap(
    (query) => query.currentData ?? [],
  );

  return (
    <Page
      title="Dispatch"
      description={`${session} board for ${formatLongDate(date)}. Pay is an estimate at the full base rate, before taxes.`}
    >
      <div className="split">
        <div className="stack sticky-panel">
          <div className="row dispatch-controls">
            <SegmentedControl
              label="Dispatch"
              options={SESSION_OPTIONS}
              value={session}
              onChange={(newSession) => setChoice({ session: newSession, date: chosenDate })}
            />
            <DayStepper
              date={date}
              maxDate={latestDate > today ? latestDate : today}
              onChange={(newDate) =>
                setChoice({ session, date: newDate === defaultDate ? null : newDate })
              }
            />
          </div>
          <CountdownCard board={boardQuery.currentData} knownBoards={knownBoards} />
        </div>
        <div className="stack">
          <QueryBoundary query={boardQuery}>
            {(board) =>
              board ? (
                <BoardJobs board={board} />
              ) : (
                <EmptyState
                  icon={ClipboardList}
                  title="No board posted"
                  message="It appears here the moment it is published. You can step to another day."
                />
              )
            }
          </QueryBoundary>
        </div>
      </div>
    </Page>
  );
}
