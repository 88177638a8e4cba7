import {useShowToast} from '../../context/toast.context';
import {useShowError} from '../../hooks/useShowError';
import {deleteItem, restoreItem} from '../../store/edits.thunks';
import {useAppDispatch} from '../../store/hooks';
import type {BuyItem} from '../../types/api';

/** Returns a function that deletes the item and offers Undo. */
export function useDeleteItem({id, title}: BuyItem): () => void {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();

  function offerUndo(): void {
    showToast({
      text: `Deleted “${title}”`,
      action: {
        label: 'Undo',
        onPress: () => dispatch(restoreItem(id)).catch(showError),
      },
    });
  }

  return function deleteWithUndo() {
    dispatch(deleteItem(id)).then(offerUndo, showError);
  };
}
