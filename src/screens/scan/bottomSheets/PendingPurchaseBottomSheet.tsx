import {PurchaseBottomSheet} from '../../../components/purchase/PurchaseBottomSheet';
import {toFormValues} from '../../../components/purchase/purchaseValues';
import {usePurchaseDefaults} from '../../../components/purchase/usePurchaseDefaults';
import {Button} from '../../../components/ui/Button';
import {useShowToast} from '../../../context/toast.context';
import {useShowError} from '../../../hooks/useShowError';
import type {Purchase} from '../../../models/buyLists/buyItem';
import {formatMoneyInput} from '../../../models/pricing/money';
import {
  formatScanCode,
  type PendingPurchase,
  type Scan,
} from '../../../models/scans/scan';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  discardPurchase,
  savePendingPurchase,
} from '../../../store/scans/pendingPurchases.thunks';
import {selectPurchaseCurrency} from '../../../store/scans/scans.selectors';

interface PendingPurchaseBottomSheetProps {
  scan: Scan;
  savedPurchase: PendingPurchase | undefined;
  onClose: () => void;
}

/** Records a purchase of a code whose listing is unknown, or edits `savedPurchase`. */
export function PendingPurchaseBottomSheet({
  scan,
  savedPurchase,
  onClose,
}: PendingPurchaseBottomSheetProps) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const currency = useAppSelector(state =>
    selectPurchaseCurrency(state, savedPurchase),
  );
  const showError = useShowError();
  const {inputs} = scan;
  const {defaultValues, saveDefaults} = usePurchaseDefaults({
    ...inputs,
    unitsPerListing: 1,
  });
  const initialValues = savedPurchase
    ? toFormValues(savedPurchase, currency)
    : {
        ...defaultValues,
        shelfPrice: formatMoneyInput(inputs.shelfPrice, currency),
        condition: inputs.condition,
        fulfillmentChannel: inputs.fulfillmentChannel,
      };

  async function savePurchase(purchase: Purchase): Promise<void> {
    await dispatch(savePendingPurchase(scan.id, purchase, savedPurchase?.id));
    saveDefaults(purchase);
    onClose();
    showToast({
      text: 'Purchase saved. It joins your list once the listing is found.',
    });
  }

  async function deletePurchase(purchase: PendingPurchase): Promise<void> {
    onClose();
    await dispatch(discardPurchase(purchase.id));
    showToast({
      text: 'Purchase deleted',
      action: {
        label: 'Undo',
        onPress: () =>
          dispatch(savePendingPurchase(scan.id, purchase)).catch(showError),
      },
    });
  }

  return (
    <PurchaseBottomSheet
      title="Record purchase"
      subtitle={`Barcode ${formatScanCode(scan)}`}
      initialValues={initialValues}
      duplicateCheck={
        savedPurchase ? undefined : {asin: null, gtins: scan.gtins}
      }
      currency={currency}
      asin={null}
      feeEstimate={null}
      actions={
        savedPurchase && (
          <Button
            label="Delete purchase"
            icon="trash-outline"
            variant="secondaryDestructive"
            isCompact
            onPress={() => deletePurchase(savedPurchase).catch(showError)}
          />
        )
      }
      onSave={savePurchase}
    />
  );
}
