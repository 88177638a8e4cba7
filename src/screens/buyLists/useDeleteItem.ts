import {useShowToast} from '../../context/toast.context';
import {useShowError} from '../../hooks/useShowError';
import {deleteItem, restoreItem} from '../../store/edits.thunks';
import {useAppDispatch} from '../../store/hooks';

/** Returns a function that deletes the item and offers Undo. */
export function useDeleteItem(itemId: string): () => void {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();

  function offerUndo(): void {
    showToast({
      text: 'Item deleted',
      action: {
        label: 'Undo',
        onPress: () => dispatch(restoreItem(itemId)).catch(showError),
      },
    });
  }

  return function deleteWithUndo() {
    dispatch(deleteItem(itemId)).then(offerUndo, showError);
  };
}
