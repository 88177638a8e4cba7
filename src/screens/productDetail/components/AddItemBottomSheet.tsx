import {PurchaseBottomSheet} from '../../../components/purchase/PurchaseBottomSheet';
import {usePurchaseDefaults} from '../../../components/purchase/usePurchaseDefaults';
import {usePlatform} from '../../../context/platform.context';
import {useSession} from '../../../context/session.context';
import {useShowToast} from '../../../context/toast.context';
import type {Purchase, SellingCosts} from '../../../models/buyLists/buyItem';
import {calculateShippingCosts} from '../../../models/buyLists/itemShipping';
import {formatMoney} from '../../../models/pricing/money';
import {addItem} from '../../../store/purchases.thunks';
import {selectListRecord} from '../../../store/records.selectors';
import type {Condition} from '../../../types/api';
import type {ProfitCalculator} from '../profit/useProfitForm';
import {EligibilityAlert} from './ProductAlerts';

interface AddItemBottomSheetProps {
  calculator: ProfitCalculator;
  condition: Condition;
  /** Replaces the default list. */
  listId?: string;
  /** Replaces the default supplier, even if it is empty. */
  supplier?: string;
  onConditionChange: (condition: Condition) => void;
  onClose: () => void;
}

export function AddItemBottomSheet({
  calculator,
  condition,
  listId,
  supplier,
  onConditionChange,
  onClose,
}: AddItemBottomSheetProps) {
  const {product, form, figures, evaluation} = calculator;
  const {triggerHaptic} = usePlatform();
  const {store} = useSession();
  const showToast = useShowToast();
  const {defaultValues, saveDefaults} = usePurchaseDefaults(
    evaluation.costAdjustment,
    {listId, supplier},
  );

  async function saveItem(
    purchase: Purchase,
    sellingCosts: SellingCosts,
  ): Promise<void> {
    await store.dispatch(addItem(product, {...purchase, ...sellingCosts}));
    const list = selectListRecord(store.getState(), purchase.listId);
    saveDefaults(purchase);
    onClose();
    triggerHaptic('success');
    showToast({text: `Added to ${list?.name}`});
  }

  return (
    <PurchaseBottomSheet
      title="Add to buy list"
      subtitle={product.title}
      initialValues={{
        ...defaultValues,
        condition,
        quantity: form.values.quantity,
        shelfPrice: figures.shelfPrice
          ? formatMoney(figures.shelfPrice, product.currency)
          : form.values.shelfPrice,
        listPrice: calculator.sellPriceText,
        weightLb: form.values.weightLb,
      }}
      asin={product.asin}
      currency={product.currency}
      duplicateCheck={{asin: product.asin, gtins: product.upc}}
      feeEstimate={calculator.feeState.estimate}
      calculateShippingCosts={inputs =>
        calculateShippingCosts(product, inputs, calculator.parameters)
      }
      onConditionChange={onConditionChange}
      onSave={saveItem}>
      <EligibilityAlert listing={calculator.verdict.listing} />
    </PurchaseBottomSheet>
  );
}
