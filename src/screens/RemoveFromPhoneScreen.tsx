import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';

import { showErrorToast, showToast } from 'src/components/Toast';
import { signOut } from 'src/features/auth/authThunks';
import { selectIsBackupOn } from 'src/features/backup/backupSlice';
import { eraseBackedUpTimebook } from 'src/features/backup/backupThunks';
import { CurrentPassphraseForm } from 'src/features/backup/components/CurrentPassphraseForm';
import { TypedRemovalForm } from 'src/features/backup/components/TypedRemovalForm';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';

const TITLE = 'Remove timebook';

export function RemoveFromPhoneScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const isBackupOn = useAppSelector(selectIsBackupOn);
  const [isCheckSkipped, setIsCheckSkipped] = useState(false);

  function finishRemoval(): void {
    showToast({ message: 'Timebook removed from this phone.' });
    dispatch(signOut()).catch(showErrorToast);
  }

  if (!isBackupOn || isCheckSkipped) {
    return <TypedRemovalForm title={TITLE} onSuccess={finishRemoval} />;
  }
  return (
    <CurrentPassphraseForm
      title={TITLE}
      heading={{
        icon: Smartphone,
        title: 'Your backup stays',
        message:
          'We check your passphrase and back up everything first. Then your timebook is deleted from this phone and you are signed out.',
      }}
      submitButton={{ label: 'Back up and remove', variant: 'danger' }}
      alternative={{ label: 'Remove without checking', onPress: () => setIsCheckSkipped(true) }}
      createThunk={eraseBackedUpTimebook}
      onSuccess={finishRemoval}
    />
  );
}
