import { BackupScreen } from 'src/screens/BackupScreen';
import { ChangePassphraseScreen } from 'src/screens/ChangePassphraseScreen';
import { ForgotPassphraseScreen } from 'src/screens/ForgotPassphraseScreen';
import { RemoveFromPhoneScreen } from 'src/screens/RemoveFromPhoneScreen';
import { ResetBackupScreen } from 'src/screens/ResetBackupScreen';
import { TurnOnBackupScreen } from 'src/screens/TurnOnBackupScreen';
import { UnlockBackupScreen } from 'src/screens/UnlockBackupScreen';

import type { GuestPrompt, ScreenGroup } from '../screenGroup';

export type BackupRoutes = {
  Backup: undefined;
  TurnOnBackup: undefined;
  UnlockBackup: undefined;
  ChangePassphrase: undefined;
  ForgotPassphrase: undefined;
  ResetBackup: undefined;
  RemoveFromPhone: undefined;
};

const guestAccess: GuestPrompt = {
  screenTitle: 'Backup',
  title: 'Never lose a shift',
  message: 'Sign in to keep an encrypted copy of your timebook that only you can read.',
};

const formOptions = { guestAccess, isForm: true };

export const backupScreens: ScreenGroup<BackupRoutes> = {
  Backup: { component: BackupScreen, path: 'backup', guestAccess },
  TurnOnBackup: { component: TurnOnBackupScreen, path: 'backup/turn-on', ...formOptions },
  UnlockBackup: { component: UnlockBackupScreen, path: 'backup/unlock', ...formOptions },
  ChangePassphrase: {
    component: ChangePassphraseScreen,
    path: 'backup/passphrase',
    ...formOptions,
  },
  ForgotPassphrase: { component: ForgotPassphraseScreen, path: 'backup/forgot', guestAccess },
  ResetBackup: { component: ResetBackupScreen, path: 'backup/reset', ...formOptions },
  RemoveFromPhone: { component: RemoveFromPhoneScreen, path: 'backup/remove', ...formOptions },
};
