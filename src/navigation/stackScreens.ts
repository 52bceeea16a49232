import { accountScreens } from './screenGroups/accountScreens';
import { backupScreens } from './screenGroups/backupScreens';
import { communityScreens } from './screenGroups/communityScreens';
import { coreScreens } from './screenGroups/coreScreens';
import { noticeScreens } from './screenGroups/noticeScreens';
import { shipScreens } from './screenGroups/shipScreens';
import { spinScreens } from './screenGroups/spinScreens';
import { tapeScreens } from './screenGroups/tapeScreens';
import { timebookScreens } from './screenGroups/timebookScreens';
import type { RootRoutes } from './routes';
import type { ScreenDefinition } from './screenGroup';

type StackRouteName = Exclude<keyof RootRoutes, 'Home' | 'Extra'>;

/** Every screen that opens on top of the tabs, by route name. */
export const stackScreens = Object.entries({
  ...accountScreens,
  ...backupScreens,
  ...communityScreens,
  ...coreScreens,
  ...noticeScreens,
  ...shipScreens,
  ...spinScreens,
  ...tapeScreens,
  ...timebookScreens,
}) as [StackRouteName, ScreenDefinition<StackRouteName>][];
