import {useState} from 'react';

import {ConfirmBottomSheet} from '../../../components/confirmation/ConfirmBottomSheet';
import {usePendingPurchases} from '../../../components/purchase/usePendingPurchases';
import {Notice} from '../../../components/ui/feedback/Notice';
import {GroupedCard} from '../../../components/ui/GroupedCard';
import {ListRow} from '../../../components/ui/ListRow';
import {useShowToast} from '../../../context/toast.context';
import {deleteList} from '../../../store/edits.thunks';
import {useAppDispatch} from '../../../store/hooks';
import type {BuyList} from '../../../types/api';
import {formatCount} from '../../../utils/number';
import {useArchiveAction} from '../useArchiveAction';
import {useListItems} from '../useListItems';

interface DeleteListBottomSheetProps {
  list: BuyList;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Asks before deleting `list`, and offers to archive it instead. */
export function DeleteListBottomSheet({
  list,
  onClose,
  onDeleted,
}: DeleteListBottomSheetProps) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const archiveAction = useArchiveAction(list);
  const pendingCount = usePendingPurchases(list.id).length;
  const {items} = useListItems(list.id);
  // A snapshot, so that an item that syncs in during the confirmation is not deleted.
  const [itemIds] = useState(() => items.map(item => item.id));
  const itemsText =
    itemIds.length > 0 ? ` and its ${formatCount(itemIds.length, 'item')}` : '';

  async function confirmDeletion(): Promise<void> {
    await dispatch(deleteList(list.id, itemIds));
    onClose();
    onDeleted?.();
    showToast({text: 'List deleted'});
  }

  function archiveList(): void {
    onClose();
    archiveAction.onPress();
  }

  return (
    <ConfirmBottomSheet
      title="Delete this list?"
      text={`“${list.name}”${itemsText} will be deleted from all your phones and from your reports. This can't be undone.`}
      confirmLabel="Delete list"
      onConfirm={confirmDeletion}>
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          text={`${formatCount(pendingCount, 'purchase')} with no listing yet will stay on the Scan tab. This list comes back when a listing is found.`}
        />
      )}
      {!list.archived && (
        <GroupedCard isInset>
          <ListRow
            icon="archive-outline"
            title="Archive instead"
            subtitle="Keeps its purchases for your reports and taxes"
            onPress={archiveList}
          />
        </GroupedCard>
      )}
    </ConfirmBottomSheet>
  );
}
