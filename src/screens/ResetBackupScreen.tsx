import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { selectBackup } from 'src/features/backup/backupSlice';
import { NewPassphraseForm } from 'src/features/backup/components/NewPassphraseForm';
import { resetBackup } from 'src/features/backup/sync/keyOperations';
import { useAppSelector } from 'src/hooks/redux';
import { formatCount } from 'src/utils/text';

export function ResetBackupScreen(): ReactNode {
  const cloudShiftCount = useAppSelector(selectBackup).summary?.cloudShiftCount ?? 0;

  return (
    <NewPassphraseForm
      title="New backup"
      heading={{
        icon: RotateCcw,
        tone: 'danger',
        title: 'Replace your backup',
        message: 'Shifts that are still on your phones are kept and backed up again.',
      }}
      warning={`The old backup, with ${formatCount(cloudShiftCount, 'shift')}, is deleted for good.`}
      confirmationWord="RESET"
      submitLabel="Delete and start again"
      successMessage="New backup started."
      operation={resetBackup}
    />
  );
}
