import {useRef} from 'react';

import {useShowToast} from '../../context/toast.context';
import {useShowError} from '../../hooks/useShowError';
import {deleteItem, restoreItem} from '../../store/edits.thunks';
import {useAppDispatch} from '../../store/hooks';
import type {BuyItem} from '../../types/api';

/**
 * Returns a function that deletes an item and offers Undo. Each Undo then offers
 * the deletion before it, so call this hook once for a screen.
 */
export function useDeleteItem(): (item: BuyItem) => void {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const undoStackRef = useRef<BuyItem[]>([]);

  function setUndoStack(deletedItems: BuyItem[]): void {
    undoStackRef.current = deletedItems;
    const lastItem = deletedItems.at(-1);
    if (lastItem) {
      showToast({
        text: `Deleted “${lastItem.title}”`,
        action: {label: 'Undo', onPress: () => undoDeletion(lastItem)},
      });
    }
  }

  function undoDeletion(item: BuyItem): void {
    dispatch(restoreItem(item.id)).then(
      () => setUndoStack(undoStackRef.current.filter(({id}) => id !== item.id)),
      showError,
    );
  }

  return function deleteWithUndo(item) {
    dispatch(deleteItem(item.id)).then(
      () => setUndoStack([...undoStackRef.current, item]),
      showError,
    );
  };
}
