import { useCallback } from 'react';

import { showErrorToast, showToast } from 'src/components/Toast';
import { deleteShift, UNDO_TIMEOUT_MS, undoDeleteShift } from 'src/features/records/recordsThunks';
import { useAppDispatch } from 'src/hooks/redux';

/** The toast closes before the undo lapses. */
const UNDO_TOAST_DURATION_MS = UNDO_TIMEOUT_MS - 1500;

/** Returns a function that deletes a shift, offers Undo, and resolves to whether it succeeded. */
export function useDeleteShift(): (shiftId: string) => Promise<boolean> {
  const dispatch = useAppDispatch();

  return useCallback(
    async (shiftId) => {
      const showUndoResult = (isRestored: boolean) =>
        showToast({
          message: isRestored ? 'The shift is back.' : 'That shift can no longer be brought back.',
          isError: !isRestored,
        });
      const undoDeletion = () =>
        dispatch(undoDeleteShift(shiftId)).then(showUndoResult, showErrorToast);

      try {
        await dispatch(deleteShift(shiftId));
      } catch (error) {
        showErrorToast(error);
        return false;
      }
      showToast({
        message: 'Shift deleted.',
        durationMs: UNDO_TOAST_DURATION_MS,
        action: { label: 'Undo', onPress: undoDeletion },
      });
      return true;
    },
    [dispatch],
  );
}
