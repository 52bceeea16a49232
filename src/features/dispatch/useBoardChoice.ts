import { useState } from 'react';

import type { DispatchSession } from 'src/api/generated';
import type { PlainDate } from 'src/utils/plainDate';

import type { CurrentDispatches } from './dispatchSchedule';

interface BoardChoice {
  session: DispatchSession;
  /** Null follows the session's current board. */
  date: PlainDate | null;
}

/** A choice lapses with the dispatch it was made in: a screen left open shows the next one. */
export function useBoardChoice(
  current: CurrentDispatches,
  today: PlainDate,
): [BoardChoice, (choice: BoardChoice) => void] {
  const dispatchKey = `${current.session} ${current.dates[current.session] ?? today}`;
  const [choice, setChoice] = useState<BoardChoice & { dispatchKey: string }>();

  return [
    choice?.dispatchKey === dispatchKey ? choice : { session: current.session, date: null },
    (newChoice) => setChoice({ ...newChoice, dispatchKey }),
  ];
}
