import { useMemo } from 'react';

import { api, type Board, type DispatchSession } from 'src/api/generated';
import type { QueryState } from 'src/api/queryState';
import { selectReferenceData } from 'src/features/referenceData/referenceDataSelectors';
import { useCachedQuery } from 'src/features/responseCache/useCachedQuery';
import { useAppSelector } from 'src/hooks/redux';
import { useNow } from 'src/hooks/useNow';
import type { PlainDate } from 'src/utils/plainDate';
import { getPortDate } from 'src/utils/portTime';

import { getCurrentDispatches } from './dispatchSchedule';
import { useBoardChoice } from './useBoardChoice';

type BoardQuery = QueryState<Board | null>;

/** The session's latest board, unless that one was posted for a date after `dispatchDate`. */
function useCurrentBoard(
  session: DispatchSession,
  dispatchDate: PlainDate | undefined,
): { query: BoardQuery; date: PlainDate | undefined; latestDate: PlainDate | undefined } {
  const latestQuery = useCachedQuery(api.endpoints.getLatestBoard, { session });
  const latestDate = latestQuery.currentData?.date;
  const isAhead = !!latestDate && !!dispatchDate && latestDate > dispatchDate;
  const datedQuery = useCachedQuery(
    api.endpoints.getBoardByDate,
    { session, date: dispatchDate ?? '' },
    { skip: !isAhead },
  );

  return isAhead
    ? { query: datedQuery, date: dispatchDate, latestDate }
    : { query: latestQuery, date: latestDate, latestDate };
}

export interface DispatchBoard {
  session: DispatchSession;
  date: PlainDate;
  maxDate: PlainDate;
  query: BoardQuery;
  /** The current board of each session, for the countdown. */
  currentBoards: Board[];
  selectSession: (session: DispatchSession) => void;
  selectDate: (date: PlainDate) => void;
}

/** Which board Dispatch shows. Both sessions' boards stay loaded, so both are there offline. */
export function useDispatchBoard(): DispatchBoard {
  const { dispatchSchedule } = useAppSelector(selectReferenceData);
  const nowMs = useNow(60_000);
  const today = getPortDate(nowMs);
  const current = useMemo(
    () => getCurrentDispatches(dispatchSchedule, nowMs),
    [dispatchSchedule, nowMs],
  );
  const boards = {
    Day: useCurrentBoard('Day', current.dates.Day),
    Night: useCurrentBoard('Night', current.dates.Night),
  };

  const [{ session, date: chosenDate }, setChoice] = useBoardChoice(current, today);
  const { query: currentQuery, date: currentDate = today, latestDate = today } = boards[session];
  const date = chosenDate ?? currentDate;
  const isCurrent = date === currentDate;
  const chosenQuery = useCachedQuery(
    api.endpoints.getBoardByDate,
    { session, date },
    { skip: isCurrent },
  );

  return {
    session,
    date,
    maxDate: latestDate > today ? latestDate : today,
    query: isCurrent ? currentQuery : chosenQuery,
    currentBoards: Object.values(boards).flatMap(({ query }) => query.currentData ?? []),
    selectSession: (newSession) => setChoice({ session: newSession, date: chosenDate }),
    selectDate: (newDate) => setChoice({ session, date: newDate === currentDate ? null : newDate }),
  };
}
