import {PurchaseBottomSheet} from '../../../components/purchase/PurchaseBottomSheet';
import {toFormValues} from '../../../components/purchase/purchaseValues';
import {usePurchaseDefaults} from '../../../components/purchase/usePurchaseDefaults';
import {useShowToast} from '../../../context/toast.context';
import {formatGtin} from '../../../models/barcode/barcode';
import type {Purchase} from '../../../models/buyLists/buyItem';
import {NO_COST_ADJUSTMENT} from '../../../models/pricing/shelfPrice';
import type {PendingLookup} from '../../../models/scans/scan';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {savePendingPurchase} from '../../../store/pendingLookups.thunks';
import {selectParameters} from '../../../store/records.selectors';
import {selectPurchaseCurrency} from '../../../store/scans.selectors';

interface PendingPurchaseBottomSheetProps {
  lookup: PendingLookup;
  onClose: () => void;
}

export function PendingPurchaseBottomSheet({
  lookup,
  onClose,
}: PendingPurchaseBottomSheetProps) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const currency = useAppSelector(state =>
    selectPurchaseCurrency(state, lookup.purchase),
  );
  const {salesTaxPercent} = useAppSelector(selectParameters);
  const {defaultValues, saveDefaults} = usePurchaseDefaults({
    ...NO_COST_ADJUSTMENT,
    salesTaxPercent,
  });
  const savedPurchase = lookup.purchase;

  async function savePurchase(purchase: Purchase): Promise<void> {
    await dispatch(savePendingPurchase(lookup, purchase));
    saveDefaults(purchase);
    onClose();
    showToast({
      text: 'Purchase saved. It joins your list once the listing is found.',
    });
  }

  return (
    <PurchaseBottomSheet
      title="Record purchase"
      subtitle={`Barcode ${formatGtin(lookup.id)}`}
      initialValues={
        savedPurchase ? toFormValues(savedPurchase, currency) : defaultValues
      }
      duplicateCheck={
        savedPurchase ? undefined : {asin: null, gtins: lookup.gtins}
      }
      currency={currency}
      asin={null}
      feeEstimate={null}
      onSave={savePurchase}
    />
  );
}
