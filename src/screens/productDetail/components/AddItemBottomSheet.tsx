import {PurchaseBottomSheet} from '../../../components/purchase/PurchaseBottomSheet';
import {usePurchaseDefaults} from '../../../components/purchase/usePurchaseDefaults';
import {usePlatform} from '../../../context/platform.context';
import {useSession} from '../../../context/session.context';
import {useShowToast} from '../../../context/toast.context';
import type {ItemPricing, Purchase} from '../../../models/buyLists/buyItem';
import {formatMoney} from '../../../models/pricing/money';
import {createItem} from '../../../store/edits.thunks';
import {selectListRecord} from '../../../store/records.selectors';
import type {Condition} from '../../../types/api';
import type {ProfitCalculator} from '../useProfitCalculator';
import {EligibilityAlert} from './ProductAlerts';

interface AddItemBottomSheetProps {
  calculator: ProfitCalculator;
  condition: Condition;
  onConditionChange: (condition: Condition) => void;
  onClose: () => void;
}

export function AddItemBottomSheet({
  calculator,
  condition,
  onConditionChange,
  onClose,
}: AddItemBottomSheetProps) {
  const {product, form, figures, evaluation} = calculator;
  const {triggerHaptic} = usePlatform();
  const {store} = useSession();
  const showToast = useShowToast();
  const {defaultValues, rememberChoices} = usePurchaseDefaults();

  async function addItem(
    purchase: Purchase,
    pricing: ItemPricing,
  ): Promise<void> {
    await store.dispatch(createItem(product, {...purchase, ...pricing}));
    const list = selectListRecord(store.getState(), purchase.listId);
    rememberChoices(purchase);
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
        buyCost: figures.shelfPrice
          ? formatMoney(figures.shelfPrice, product.currency)
          : form.values.shelfPrice,
        listPrice: calculator.sellPriceText,
      }}
      asin={product.asin}
      currency={product.currency}
      costAdjustment={evaluation.costAdjustment}
      feeEstimate={calculator.feeState.estimate}
      unitCosts={evaluation.unitCosts}
      onConditionChange={onConditionChange}
      onSave={addItem}>
      <EligibilityAlert asin={product.asin} isFailureHidden />
    </PurchaseBottomSheet>
  );
}
