import {useState} from 'react';

import {PurchaseBottomSheet} from '../../../components/purchase/PurchaseBottomSheet';
import {usePurchaseDefaults} from '../../../components/purchase/usePurchaseDefaults';
import {Notice} from '../../../components/ui/feedback/Notice';
import {usePlatform} from '../../../context/platform.context';
import {useSession} from '../../../context/session.context';
import {useShowToast} from '../../../context/toast.context';
import type {Purchase, SellingCosts} from '../../../models/buyLists/buyItem';
import {calculateShippingCosts} from '../../../models/buyLists/itemShipping';
import {formatMoneyInput} from '../../../models/pricing/money';
import {getKnownValue} from '../../../models/product/remoteData';
import type {ScanInputs} from '../../../models/scans/scan';
import type {Verdict} from '../../../models/verdict/verdict';
import {addItem} from '../../../store/purchases.thunks';
import {selectListRecord} from '../../../store/records.selectors';
import {useAlternativeVerdict} from '../inputs/useAlternativeVerdict';

interface AddItemBottomSheetProps {
  verdict: Verdict;
  inputs: ScanInputs;
  /** Replaces the default supplier, even if it is empty. */
  supplier: string | undefined;
  onSaved: (purchase: Purchase) => void;
}

export function AddItemBottomSheet({
  verdict,
  inputs,
  supplier,
  onSaved,
}: AddItemBottomSheetProps) {
  const {product} = verdict.listing;
  const {asin, currency} = product;
  const {triggerHaptic} = usePlatform();
  const {store} = useSession();
  const showToast = useShowToast();
  // The form's condition is separate from the screen's, so that Discard drops it.
  const [condition, setCondition] = useState(inputs.condition);
  const {listing, evaluation} =
    useAlternativeVerdict(asin, inputs, {condition}) ?? verdict;
  const {defaultValues, saveDefaults} = usePurchaseDefaults(
    evaluation.costAdjustment,
    {supplier},
  );
  const fbaRefusal = verdict.reasons.find(
    reason => reason.code === 'fbaIneligible',
  );

  async function saveItem(
    purchase: Purchase,
    sellingCosts: SellingCosts,
  ): Promise<void> {
    await store.dispatch(addItem(product, {...purchase, ...sellingCosts}));
    const list = selectListRecord(store.getState(), purchase.listId);
    saveDefaults(purchase);
    onSaved(purchase);
    triggerHaptic('success');
    showToast({text: `Added to ${list?.name}`});
  }

  return (
    <PurchaseBottomSheet
      title="Add to buy list"
      subtitle={product.title}
      initialValues={{
        ...defaultValues,
        condition: inputs.condition,
        fulfillmentChannel: inputs.fulfillmentChannel,
        quantity: String(inputs.quantity),
        shelfPrice: formatMoneyInput(inputs.shelfPrice, currency),
        listPrice: formatMoneyInput(evaluation.sellPrice, currency),
        postage: formatMoneyInput(inputs.postage, currency),
        weightLb: verdict.inputs.weightLb ?? '',
      }}
      asin={asin}
      currency={currency}
      duplicateCheck={{asin, gtins: product.upc}}
      feeEstimate={getKnownValue(listing.feeEstimate)}
      calculateShippingCosts={shippingInputs =>
        calculateShippingCosts(product, shippingInputs, verdict.parameters)
      }
      onConditionChange={setCondition}
      onSave={saveItem}>
      {fbaRefusal && (
        <Notice
          tone="danger"
          icon="ban"
          text={[
            "FBA won't accept this item.",
            ...fbaRefusal.explanations,
          ].join(' ')}
        />
      )}
    </PurchaseBottomSheet>
  );
}
