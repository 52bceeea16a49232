import { BoardScreen } from 'src/screens/BoardScreen';
import { JobDetailScreen } from 'src/screens/JobDetailScreen';
import { ProfileSetupScreen } from 'src/screens/ProfileSetupScreen';
import { SettingsScreen } from 'src/screens/SettingsScreen';
import { SignInScreen } from 'src/screens/SignInScreen';

import type { ScreenGroup } from '../screenGroup';

export type CoreRoutes = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Settings: undefined;
  Board: { boardId: string };
  JobDetail: { boardId: string; jobId: string };
};

const boardPrompt = {
  screenTitle: 'Board',
  title: 'See the board',
  message: 'Sign in for the day and night boards and the pay on every job.',
};

export const coreScreens: ScreenGroup<CoreRoutes> = {
  SignIn: { component: SignInScreen, path: 'sign-in', guestAccess: 'allowed', isForm: true },
  ProfileSetup: {
    component: ProfileSetupScreen,
    path: 'profile-setup',
    isForm: true,
    guestAccess: {
      screenTitle: 'About your work',
      title: 'Set up your profile',
      message: 'Sign in to save your class, work number and default shift.',
    },
  },
  Settings: { component: SettingsScreen, path: 'settings', guestAccess: 'allowed' },
  Board: { component: BoardScreen, path: 'boards/:boardId', guestAccess: boardPrompt },
  JobDetail: {
    component: JobDetailScreen,
    path: 'boards/:boardId/jobs/:jobId',
    guestAccess: boardPrompt,
  },
};
