import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';

import { showToast } from 'src/components/Toast';
import { runKeyOperation } from 'src/features/backup/backupThunks';
import { CurrentPassphraseForm } from 'src/features/backup/components/CurrentPassphraseForm';
import { unlockBackup } from 'src/features/backup/sync/keyOperations';
import type { RootScreenProps } from 'src/navigation/routes';

export function UnlockBackupScreen({ navigation }: RootScreenProps<'UnlockBackup'>): ReactNode {
  return (
    <CurrentPassphraseForm
      title="Unlock backup"
      heading={{
        icon: LockKeyhole,
        title: 'Enter your passphrase',
        message: 'Your shifts come back to this phone. Any that you logged here are kept too.',
      }}
      submitButton={{ label: 'Unlock and restore' }}
      alternative={{
        label: 'Forgot your passphrase?',
        onPress: () => navigation.replace('ForgotPassphrase'),
      }}
      createThunk={(passphrase, onProgress) =>
        runKeyOperation(unlockBackup, passphrase, onProgress)
      }
      onSuccess={() => {
        showToast({ message: 'Backup unlocked.' });
        if (navigation.isFocused()) navigation.goBack();
      }}
    />
  );
}
