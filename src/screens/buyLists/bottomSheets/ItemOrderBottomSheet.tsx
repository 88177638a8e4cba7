import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {OptionList} from '../../../components/forms/OptionList';
import {ITEM_ORDERS, type ItemOrder} from '../../../models/buyLists/itemOrder';

export const ORDER_LABELS: Record<ItemOrder, string> = {
  newest: 'Newest first',
  oldest: 'Oldest first',
  profit: 'Highest profit',
  roi: 'Highest ROI',
  cost: 'Highest cost',
  expiration: 'Expires first',
  title: 'Title A to Z',
};

interface ItemOrderBottomSheetProps {
  order: ItemOrder;
  onSelect: (order: ItemOrder) => void;
  onClose: () => void;
}

export function ItemOrderBottomSheet({
  order,
  onSelect,
  onClose,
}: ItemOrderBottomSheetProps) {
  function selectOrder(selectedOrder: ItemOrder): void {
    onSelect(selectedOrder);
    onClose();
  }

  return (
    <BottomSheet title="Sort items">
      <OptionList
        label="Sort items"
        options={ITEM_ORDERS.map(value => ({
          value,
          label: ORDER_LABELS[value],
        }))}
        value={order}
        onChange={selectOrder}
      />
    </BottomSheet>
  );
}
