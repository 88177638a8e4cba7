import {BottomSheetModal} from '../../../components/bottomSheet/BottomSheetModal';
import type {ItemOrder} from '../../../models/buyLists/itemOrder';
import type {BuyItem, BuyList} from '../../../types/api';
import {DeleteListBottomSheet} from './DeleteListBottomSheet';
import {EditItemBottomSheet} from './EditItemBottomSheet';
import {ExportBottomSheet} from './ExportBottomSheet';
import {ItemOrderBottomSheet} from './ItemOrderBottomSheet';
import {ListMenuBottomSheet} from './ListMenuBottomSheet';
import {
  CreateListBottomSheet,
  RenameListBottomSheet,
} from './ListNameBottomSheet';

export type OpenBottomSheet =
  | {name: 'createList'}
  | {
      name: 'listMenu' | 'renameList' | 'deleteList' | 'exportList';
      list: BuyList;
    }
  | {name: 'editItem'; list: BuyList; item: BuyItem}
  | {name: 'itemOrder'; order: ItemOrder; onSelect: (order: ItemOrder) => void};

interface BuyListBottomSheetProps {
  bottomSheet: OpenBottomSheet | null;
  /** Shows another bottom sheet, or with null closes this one. */
  onChange: (bottomSheet: OpenBottomSheet | null) => void;
  onListDeleted?: () => void;
}

/** Renders the open bottom sheet of the Buy Lists tab or of List Detail. */
export function BuyListBottomSheet(props: BuyListBottomSheetProps) {
  const {bottomSheet, onChange} = props;
  return (
    <BottomSheetModal
      isOpen={bottomSheet !== null}
      onClose={() => onChange(null)}>
      {bottomSheet && (
        <BottomSheetContent {...props} bottomSheet={bottomSheet} />
      )}
    </BottomSheetModal>
  );
}

function BottomSheetContent({
  bottomSheet,
  onChange,
  onListDeleted,
}: BuyListBottomSheetProps & {bottomSheet: OpenBottomSheet}) {
  const onClose = () => onChange(null);

  switch (bottomSheet.name) {
    case 'createList':
      return <CreateListBottomSheet onClose={onClose} />;
    case 'listMenu':
      return (
        <ListMenuBottomSheet
          list={bottomSheet.list}
          onRename={() => onChange({...bottomSheet, name: 'renameList'})}
          onDelete={() => onChange({...bottomSheet, name: 'deleteList'})}
          onClose={onClose}
        />
      );
    case 'renameList':
      return <RenameListBottomSheet {...bottomSheet} onClose={onClose} />;
    case 'deleteList':
      return (
        <DeleteListBottomSheet
          {...bottomSheet}
          onDeleted={onListDeleted}
          onClose={onClose}
        />
      );
    case 'exportList':
      return <ExportBottomSheet {...bottomSheet} onClose={onClose} />;
    case 'editItem':
      return <EditItemBottomSheet {...bottomSheet} onClose={onClose} />;
    case 'itemOrder':
      return <ItemOrderBottomSheet {...bottomSheet} onClose={onClose} />;
  }
}
