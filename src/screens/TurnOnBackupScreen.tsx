import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { NewPassphraseForm } from 'src/features/backup/components/NewPassphraseForm';
import { turnOnBackup } from 'src/features/backup/sync/keyOperations';

export function TurnOnBackupScreen(): ReactNode {
  return (
    <NewPassphraseForm
      title="Turn on backup"
      heading={{
        icon: ShieldCheck,
        title: 'Choose a passphrase',
        message: 'It locks your backup so that only you can read it. You need it on a new phone.',
      }}
      submitLabel="Back up my timebook"
      successMessage="Backup is on."
      operation={turnOnBackup}
    />
  );
}
