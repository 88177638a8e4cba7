import {useBottomSheetControls} from '../../../components/bottomSheet/BottomSheetModal';
import {PurchaseBottomSheet} from '../../../components/purchase/PurchaseBottomSheet';
import {toFormValues} from '../../../components/purchase/purchaseValues';
import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/feedback/Notice';
import {Row} from '../../../components/ui/Row';
import {useShowToast} from '../../../context/toast.context';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {
  type ItemPricing,
  pickItemChanges,
  type Purchase,
} from '../../../models/buyLists/buyItem';
import {NO_COST_ADJUSTMENT} from '../../../models/pricing/shelfPrice';
import {updateItem} from '../../../store/edits.thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import type {BuyItem, Currency} from '../../../types/api';

interface EditItemBottomSheetProps {
  /** The item as it was when the sheet opened. */
  item: BuyItem;
  currency: Currency;
  onDelete: (item: BuyItem) => void;
  onClose: () => void;
}

export function EditItemBottomSheet({
  item,
  currency,
  onDelete,
  onClose,
}: EditItemBottomSheetProps) {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {hasUnsavedInput} = useBottomSheetControls();
  const isCurrentMarketplace = useAppSelector(selectCurrency) === currency;

  async function saveItem(
    purchase: Purchase,
    pricing: ItemPricing,
  ): Promise<void> {
    const changes = pickItemChanges(item, purchase, pricing);
    if (Object.keys(changes).length > 0) {
      await dispatch(updateItem(item.id, changes));
      showToast({text: 'Item saved'});
    }
    onClose();
  }

  function openProduct(): void {
    onClose();
    navigation.navigate('ProductDetail', {
      asin: item.asin,
      condition: item.condition,
    });
  }

  function deleteAndClose(): void {
    onClose();
    onDelete(item);
  }

  return (
    <PurchaseBottomSheet
      title="Edit item"
      subtitle={item.title}
      isEditing
      initialValues={toFormValues(item, currency)}
      asin={isCurrentMarketplace ? item.asin : null}
      currency={currency}
      // The stored buy cost already includes the pack and the tax.
      costAdjustment={NO_COST_ADJUSTMENT}
      feeEstimate={item.feeEstimate}
      unitCosts={item.unitCosts}
      onSave={saveItem}>
      {item.exportedAt !== null && (
        <Notice
          tone="neutral"
          icon="information-circle"
          text="Already exported. Make any change in your shipment tool too."
        />
      )}
      <Row>
        <Button
          label="View product"
          icon="pricetag-outline"
          variant="secondary"
          isCompact
          isWide
          isDisabled={hasUnsavedInput}
          onPress={openProduct}
        />
        <Button
          label="Delete item"
          icon="trash-outline"
          variant="secondaryDestructive"
          isCompact
          isWide
          onPress={deleteAndClose}
        />
      </Row>
    </PurchaseBottomSheet>
  );
}
