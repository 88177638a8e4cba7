import {useBottomSheetControls} from '../../../components/bottomSheet/BottomSheetModal';
import {PurchaseBottomSheet} from '../../../components/purchase/PurchaseBottomSheet';
import {toFormValues} from '../../../components/purchase/purchaseValues';
import {Button} from '../../../components/ui/Button';
import {Notice} from '../../../components/ui/feedback/Notice';
import {Row} from '../../../components/ui/Row';
import {useShowToast} from '../../../context/toast.context';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {
  pickItemChanges,
  type Purchase,
  type SellingCosts,
} from '../../../models/buyLists/buyItem';
import {hasExportedRow} from '../../../models/buyLists/exportStatus';
import {updateShippingCosts} from '../../../models/buyLists/itemShipping';
import {updateItem} from '../../../store/edits.thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectCurrency} from '../../../store/profile.slice';
import {selectParameters} from '../../../store/records.selectors';
import type {BuyItem, BuyList} from '../../../types/api';
import {useDeleteItem} from '../useDeleteItem';

interface EditItemBottomSheetProps {
  /** The item as it was when the bottom sheet opened. */
  item: BuyItem;
  list: BuyList;
  onClose: () => void;
}

export function EditItemBottomSheet({
  item,
  list: {currency},
  onClose,
}: EditItemBottomSheetProps) {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const {hasUnsavedInput} = useBottomSheetControls();
  const deleteWithUndo = useDeleteItem(item);
  const parameters = useAppSelector(selectParameters);
  const isCurrentMarketplace = useAppSelector(selectCurrency) === currency;

  async function saveItem(
    purchase: Purchase,
    sellingCosts: SellingCosts,
  ): Promise<void> {
    const changes = pickItemChanges(item, {...purchase, ...sellingCosts});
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
      inputs: {
        condition: item.condition,
        fulfillmentChannel: item.fulfillmentChannel,
      },
    });
  }

  function deleteAndClose(): void {
    onClose();
    deleteWithUndo();
  }

  return (
    <PurchaseBottomSheet
      title="Edit item"
      subtitle={item.title}
      initialValues={toFormValues(item, currency)}
      asin={isCurrentMarketplace ? item.asin : null}
      currency={currency}
      feeEstimate={item.feeEstimate}
      calculateShippingCosts={inputs =>
        updateShippingCosts(item, inputs, parameters)
      }
      actions={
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
      }
      onSave={saveItem}>
      {hasExportedRow(item) && (
        <Notice
          tone="neutral"
          icon="information-circle"
          text="Already exported. Make any change in your shipment tool too."
        />
      )}
    </PurchaseBottomSheet>
  );
}
