import { reorderItems } from 'react-native-reorderable-list';

import {
  api,
  useAddWatchItemMutation,
  useDeleteWatchItemMutation,
  useReorderWatchListMutation,
  type WatchItem,
} from 'src/api/generated';
import { showErrorToast, showToast } from 'src/components/Toast';
import { useAppDispatch } from 'src/hooks/redux';
import { playSelectionHaptic } from 'src/services/haptics';

const UNDO_DURATION_MS = 6000;

export interface WatchListActions {
  moveItem(fromIndex: number, toIndex: number): void;
  removeItem(item: WatchItem): void;
}

/** Changes show at once, and are taken back with an error toast if the server does not save them. */
export function useWatchListActions(items: WatchItem[]): WatchListActions {
  const dispatch = useAppDispatch();
  const [addWatchItem] = useAddWatchItemMutation();
  const [deleteWatchItem] = useDeleteWatchItemMutation();
  const [reorderWatchList] = useReorderWatchListMutation();

  function applyChange(newItems: WatchItem[], request: Promise<unknown>): void {
    const patch = dispatch(api.util.updateQueryData('getWatchList', undefined, () => newItems));
    request.catch((error: unknown) => {
      patch.undo();
      showErrorToast(error);
    });
  }

  function offerUndo(item: WatchItem): void {
    const { workNumber, label } = item;
    const watchItemInput = { workNumber, label, index: items.indexOf(item) };
    const restoreItem = (): void =>
      void addWatchItem({ watchItemInput }).unwrap().catch(showErrorToast);
    showToast({
      message: `Removed ${label}`,
      action: { label: 'Undo', onPress: restoreItem },
      durationMs: UNDO_DURATION_MS,
    });
  }

  return {
    moveItem(fromIndex, toIndex) {
      if (toIndex < 0 || toIndex >= items.length) return;
      const newItems = reorderItems(items, fromIndex, toIndex);
      const watchListOrder = { ids: newItems.map((item) => item.id) };
      playSelectionHaptic();
      applyChange(newItems, reorderWatchList({ watchListOrder }).unwrap());
    },
    removeItem(item) {
      const request = deleteWatchItem({ itemId: item.id }).unwrap();
      applyChange(
        items.filter(({ id }) => id !== item.id),
        request.then(() => offerUndo(item)),
      );
    },
  };
}
