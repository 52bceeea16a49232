import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm } from './ConfirmDialog';

/**
 * Asks before any back action leaves a form with unsaved edits.
 * Returns a function to call after a save, so that the next navigation does not ask.
 */
export function useDiscardPrompt(hasUnsavedEdits: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isSavedRef.current = true;
  }, []);
}
