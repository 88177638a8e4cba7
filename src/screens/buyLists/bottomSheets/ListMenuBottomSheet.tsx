import {useState} from 'react';

import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {ConfirmBottomSheet} from '../../../components/confirmation/ConfirmBottomSheet';
import {Button} from '../../../components/ui/Button';
import {useShowToast} from '../../../context/toast.context';
import {deleteList, renameList} from '../../../store/edits.thunks';
import {useAppDispatch} from '../../../store/hooks';
import type {BuyList} from '../../../types/api';
import {formatCount} from '../../../utils/number';
import {useListItems} from '../useListItems';
import {ListNameBottomSheet} from './ListNameBottomSheet';

interface ListMenuBottomSheetProps {
  list: BuyList;
  onClose: () => void;
  onDeleted?: () => void;
}

export function ListMenuBottomSheet({
  list,
  onClose,
  onDeleted,
}: ListMenuBottomSheetProps) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {items} = useListItems(list.id);
  const [isRenaming, setIsRenaming] = useState(false);
  // Fixed when the question is asked, so that an item arriving later survives.
  const [itemIdsToDelete, setItemIdsToDelete] = useState<string[] | null>(null);

  async function saveName(name: string): Promise<void> {
    await dispatch(renameList(list.id, name));
    onClose();
  }

  async function confirmDeletion(itemIds: string[]): Promise<void> {
    await dispatch(deleteList(list.id, itemIds));
    onClose();
    onDeleted?.();
    showToast({text: 'List deleted'});
  }

  if (isRenaming) {
    return (
      <ListNameBottomSheet
        title="Rename list"
        submitLabel="Save"
        initialName={list.name}
        onSave={saveName}
      />
    );
  }
  if (itemIdsToDelete) {
    const itemCount = itemIdsToDelete.length;
    const contents =
      itemCount > 0 ? ` and its ${formatCount(itemCount, 'item')}` : '';
    return (
      <ConfirmBottomSheet
        title="Delete this list?"
        text={`“${list.name}”${contents} will be deleted from all your phones and from your spending report. This can't be undone.`}
        confirmLabel="Delete list"
        onConfirm={() => confirmDeletion(itemIdsToDelete)}
      />
    );
  }
  return (
    <BottomSheet title={list.name} subtitle={formatCount(items.length, 'item')}>
      <Button
        label="Rename"
        icon="create-outline"
        variant="secondary"
        onPress={() => setIsRenaming(true)}
      />
      <Button
        label="Delete"
        icon="trash-outline"
        variant="secondaryDestructive"
        onPress={() => setItemIdsToDelete(items.map(item => item.id))}
      />
    </BottomSheet>
  );
}
