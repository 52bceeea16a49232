import { WatchItemFormScreen } from 'src/screens/WatchItemFormScreen';
import { WatchListScreen } from 'src/screens/WatchListScreen';

import type { ScreenGroup } from '../screenGroup';

export type SpinRoutes = {
  WatchList: undefined;
  WatchItemForm: { itemId: string } | undefined;
};

const watchListPrompt = {
  screenTitle: 'Detective',
  title: 'Watch other spins',
  message: 'Sign in to follow where the people you work with stand each day.',
};

export const spinScreens: ScreenGroup<SpinRoutes> = {
  WatchList: {
    component: WatchListScreen,
    path: 'detective',
    guestAccess: watchListPrompt,
    hasHorizontalDrag: true,
  },
  WatchItemForm: {
    component: WatchItemFormScreen,
    path: 'detective/form',
    guestAccess: watchListPrompt,
    isForm: true,
  },
};
