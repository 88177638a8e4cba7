import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {GroupedCard} from '../../../components/ui/GroupedCard';
import {ListRow} from '../../../components/ui/ListRow';
import type {BuyList} from '../../../types/api';
import {formatCount} from '../../../utils/number';
import {useArchiveAction} from '../useArchiveAction';
import {useListItems} from '../useListItems';

interface ListMenuBottomSheetProps {
  list: BuyList;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function ListMenuBottomSheet({
  list,
  onRename,
  onDelete,
  onClose,
}: ListMenuBottomSheetProps) {
  const {items} = useListItems(list.id);
  const archiveAction = useArchiveAction(list);

  function toggleArchived(): void {
    onClose();
    archiveAction.onPress();
  }

  return (
    <BottomSheet title={list.name} subtitle={formatCount(items.length, 'item')}>
      <GroupedCard isInset>
        <ListRow icon="create-outline" title="Rename" onPress={onRename} />
        <ListRow
          icon={archiveAction.icon}
          title={archiveAction.label}
          subtitle={
            list.archived
              ? 'Add purchases to it again'
              : 'Its purchases stay in your reports'
          }
          onPress={toggleArchived}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete"
          titleColor="danger"
          subtitle="Its purchases leave your reports"
          onPress={onDelete}
        />
      </GroupedCard>
    </BottomSheet>
  );
}
