import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { NewPassphraseForm } from 'src/features/backup/components/NewPassphraseForm';
import { changePassphrase } from 'src/features/backup/sync/keyOperations';

export function ChangePassphraseScreen(): ReactNode {
  return (
    <NewPassphraseForm
      title="Change passphrase"
      heading={{
        icon: KeyRound,
        title: 'Choose a new one',
        message:
          'You don’t need the old one. Your shifts stay, and your other phones keep syncing.',
      }}
      submitLabel="Save new passphrase"
      successMessage="Passphrase changed."
      operation={changePassphrase}
    />
  );
}
