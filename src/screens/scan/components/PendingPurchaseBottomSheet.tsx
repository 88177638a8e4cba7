import {PurchaseBottomSheet} from '../../../components/purchase/PurchaseBottomSheet';
import {toFormValues} from '../../../components/purchase/purchaseValues';
import {usePurchaseDefaults} from '../../../components/purchase/usePurchaseDefaults';
import {useShowToast} from '../../../context/toast.context';
import {formatGtin} from '../../../models/barcode/barcode';
import type {Purchase} from '../../../models/buyLists/buyItem';
import {NO_COST_ADJUSTMENT} from '../../../models/pricing/shelfPrice';
import type {PendingPurchase, Scan} from '../../../models/scans/scan';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {savePendingPurchase} from '../../../store/scans/pendingPurchases.thunks';
import {selectPurchaseCurrency} from '../../../store/scans/scans.selectors';

interface PendingPurchaseBottomSheetProps {
  scan: Scan;
  savedPurchase: PendingPurchase | undefined;
  onClose: () => void;
}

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
  const {salesTaxPercent} = scan.inputs;
  const {defaultValues, saveDefaults} = usePurchaseDefaults({
    ...NO_COST_ADJUSTMENT,
    salesTaxPercent,
  });

  async function savePurchase(purchase: Purchase): Promise<void> {
    await dispatch(savePendingPurchase(scan.id, purchase, savedPurchase?.id));
    saveDefaults(purchase);
    onClose();
    showToast({
      text: 'Purchase saved. It joins your list once the listing is found.',
    });
  }

  return (
    <PurchaseBottomSheet
      title="Record purchase"
      subtitle={`Barcode ${formatGtin(scan.gtins[0] ?? '')}`}
      initialValues={
        savedPurchase ? toFormValues(savedPurchase, currency) : defaultValues
      }
      duplicateCheck={
        savedPurchase ? undefined : {asin: null, gtins: scan.gtins}
      }
      currency={currency}
      asin={null}
      feeEstimate={null}
      onSave={savePurchase}
    />
  );
}
