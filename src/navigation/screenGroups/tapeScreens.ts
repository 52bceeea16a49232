import type { DispatchSession } from 'src/api/generated';
import type { ArchiveFilters } from 'src/features/archive/useArchiveSearch';
import { ArchiveScreen } from 'src/screens/ArchiveScreen';
import { SummaryScreen } from 'src/screens/SummaryScreen';
import { TapeScreen } from 'src/screens/TapeScreen';
import { TapesScreen } from 'src/screens/TapesScreen';
import { isPlainDate, type PlainDate } from 'src/utils/plainDate';

import type { ScreenGroup } from '../screenGroup';

export type TapeRoutes = {
  Tapes: undefined;
  Tape: { tapeId: string; startMs?: number };
  Archive: ArchiveFilters | undefined;
  Summary: { date?: PlainDate; session?: DispatchSession } | undefined;
};

const parseDate = (text: string): PlainDate | undefined => (isPlainDate(text) ? text : undefined);

const tapePrompt = {
  screenTitle: 'Tapes',
  title: 'Hear the tape',
  message: 'Sign in to play or read the early and final hotline tapes.',
};

export const tapeScreens: ScreenGroup<TapeRoutes> = {
  Tapes: { component: TapesScreen, path: 'tapes', guestAccess: tapePrompt },
  Tape: {
    component: TapeScreen,
    path: 'tapes/:tapeId',
    parse: { startMs: (text: string) => Number(text) || 0 },
    guestAccess: tapePrompt,
    hasHorizontalDrag: true,
  },
  Archive: {
    component: ArchiveScreen,
    path: 'archive',
    parse: { startDate: parseDate, endDate: parseDate },
    guestAccess: {
      screenTitle: 'Archive',
      title: 'Look back',
      message: 'Sign in to search past boards and tapes by ship, job or date.',
    },
  },
  Summary: {
    component: SummaryScreen,
    path: 'summary',
    parse: { date: parseDate, session: (text: string) => (text === 'Night' ? text : 'Day') },
    guestAccess: {
      screenTitle: 'Summary',
      title: 'See how dispatch went',
      message: 'Sign in for job counts, ships worked and the pick time of each list.',
    },
  },
};
