import type {IconAction} from '../../components/ui/IconButton';
import {useShowToast} from '../../context/toast.context';
import {useShowError} from '../../hooks/useShowError';
import {setListArchived} from '../../store/edits.thunks';
import {useAppDispatch} from '../../store/hooks';
import type {BuyList} from '../../types/api';

/** Returns the action that archives an open list or reopens an archived one, with Undo. */
export function useArchiveAction({id, name, archived}: BuyList): IconAction {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();

  function offerUndo(): void {
    showToast({
      text: `${archived ? 'Reopened' : 'Archived'} “${name}”`,
      action: {
        label: 'Undo',
        onPress: () => dispatch(setListArchived(id, archived)).catch(showError),
      },
    });
  }

  function toggleArchived(): void {
    dispatch(setListArchived(id, !archived)).then(offerUndo, showError);
  }

  return archived
    ? {label: 'Reopen', icon: 'arrow-undo-outline', onPress: toggleArchived}
    : {label: 'Archive', icon: 'archive-outline', onPress: toggleArchived};
}
