import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { Banner } from 'src/components/Banner';
import { Button } from 'src/components/Button';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { showErrorToast } from 'src/components/Toast';
import { useCsvExport } from 'src/features/csv/useCsvExport';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { formatCount } from 'src/utils/text';

import { selectBackup, selectWaitingChangeCount } from '../backupSlice';
import { eraseLocalTimebook } from '../backupThunks';
import { isConfirmationWord } from '../passphraseSchemas';
import type { BackupMode } from '../types';
import { ConfirmationField } from './ConfirmationField';
import { IconHeading } from './IconHeading';

const CONFIRMATION_WORD = 'REMOVE';

function describeLoss(mode: BackupMode, shiftCount: number, waitingChangeCount: number): string {
  if (mode === 'off') {
    return `There is no backup. ${formatCount(shiftCount, 'shift')} will be gone for good.`;
  }
  const passphraseWarning = 'Without your passphrase you can’t get your backup back.';
  if (waitingChangeCount === 0) return passphraseWarning;
  const changeCount = formatCount(waitingChangeCount, 'change');
  return `${changeCount} not in your backup will be gone for good. ${passphraseWarning}`;
}

/** Removal that is not known to be safe: it says what will be lost and asks for a typed word. */
export function TypedRemovalForm({
  title,
  onSuccess,
}: {
  title: string;
  onSuccess: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const mode = useAppSelector(selectBackup).summary?.mode ?? 'off';
  const { exportCsv, isExporting, shiftCount } = useCsvExport();
  const waitingChangeCount = useAppSelector(selectWaitingChangeCount);
  const [typedText, setTypedText] = useState('');
  const [isErasing, setIsErasing] = useState(false);

  async function eraseTimebook(): Promise<void> {
    setIsErasing(true);
    try {
      await dispatch(eraseLocalTimebook());
      onSuccess();
    } catch (error) {
      showErrorToast(error);
      setIsErasing(false);
    }
  }

  return (
    <Screen
      title={title}
      isForm
      footer={
        <Button
          variant="danger"
          label="Remove and sign out"
          isDisabled={!isConfirmationWord(typedText, CONFIRMATION_WORD)}
          isLoading={isErasing}
          onPress={eraseTimebook}
        />
      }
    >
      <ScrollContent>
        <IconHeading
          icon={Trash}
          tone="danger"
          title="This can’t be undone"
          message="Your timebook is deleted from this phone and you are signed out. Your account stays."
        />
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={describeLoss(mode, shiftCount, waitingChangeCount)}
        />
        <ConfirmationField word={CONFIRMATION_WORD} value={typedText} onChangeText={setTypedText} />
        {shiftCount > 0 && (
          <Button
            variant="plain"
            label="Export a CSV first"
            isLoading={isExporting}
            onPress={exportCsv}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
