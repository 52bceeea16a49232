import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './screenGroups/accountScreens';
import type { BackupRoutes } from './screenGroups/backupScreens';
import type { CommunityRoutes } from './screenGroups/communityScreens';
import type { CoreRoutes } from './screenGroups/coreScreens';
import type { NoticeRoutes } from './screenGroups/noticeScreens';
import type { ShipRoutes } from './screenGroups/shipScreens';
import type { SpinRoutes } from './screenGroups/spinScreens';
import type { TapeRoutes } from './screenGroups/tapeScreens';
import type { TimebookRoutes } from './screenGroups/timebookScreens';

export type TabRoutes = {
  Dispatch: undefined;
  Spins: undefined;
  Ships: undefined;
  Timebook: undefined;
  Community: undefined;
};

export type DrawerRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type RootRoutes = {
  Home: NavigatorScreenParams<DrawerRoutes> | undefined;
  Extra: undefined;
} & AccountRoutes &
  BackupRoutes &
  CommunityRoutes &
  CoreRoutes &
  NoticeRoutes &
  ShipRoutes &
  SpinRoutes &
  TapeRoutes &
  TimebookRoutes;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
