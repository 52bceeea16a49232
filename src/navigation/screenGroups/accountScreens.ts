import { DeleteAccountScreen } from 'src/screens/DeleteAccountScreen';
import { DevicesScreen } from 'src/screens/DevicesScreen';
import { PasskeysScreen } from 'src/screens/PasskeysScreen';

import type { ScreenGroup } from '../screenGroup';

export type AccountRoutes = {
  Passkeys: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};

const accountPrompt = {
  title: 'Manage your account',
  message: 'Sign in to manage your passkeys and devices, or to delete your account.',
};

export const accountScreens: ScreenGroup<AccountRoutes> = {
  Passkeys: {
    component: PasskeysScreen,
    path: 'passkeys',
    guestAccess: { screenTitle: 'Passkeys', ...accountPrompt },
  },
  Devices: {
    component: DevicesScreen,
    path: 'devices',
    guestAccess: { screenTitle: 'Signed-in devices', ...accountPrompt },
  },
  DeleteAccount: {
    component: DeleteAccountScreen,
    path: 'delete-account',
    guestAccess: { screenTitle: 'Delete account', ...accountPrompt },
  },
};
