import {FormBottomSheet} from '../../../components/confirmation/FormBottomSheet';
import {MoneyField} from '../../../components/forms/MoneyField';
import {AppText} from '../../../components/ui/AppText';
import {GroupedCard} from '../../../components/ui/GroupedCard';
import {ListRow} from '../../../components/ui/ListRow';
import {useSession} from '../../../context/session.context';
import {useForm} from '../../../hooks/useForm';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {formatMoneyInput, serializeMoney} from '../../../models/pricing/money';
import {saveSkuCost} from '../../../services/sales.service';
import type {Currency, SkuSales} from '../../../types/api';
import {skuCostFormSchema} from '../../../validations/skuCost.validation';

interface SkuCostBottomSheetProps {
  sales: SkuSales;
  currency: Currency;
  onClose: () => void;
}

export function SkuCostBottomSheet({
  sales,
  currency,
  onClose,
}: SkuCostBottomSheetProps) {
  const {sku, asin, title} = sales;
  const {apiClient, syncSales} = useSession();
  const navigation = useRootNavigation();
  const form = useForm({
    schema: skuCostFormSchema,
    initialValues: {unitCost: formatMoneyInput(sales.unitCost, currency)},
    onSubmit: async ({unitCost}) => {
      await saveSkuCost(apiClient, {
        sku,
        currency,
        unitCost: unitCost && serializeMoney(unitCost),
      });
      await syncSales();
      onClose();
    },
  });

  function openProduct(productAsin: string): void {
    onClose();
    navigation.navigate('ProductDetail', {asin: productAsin});
  }

  return (
    <FormBottomSheet title="What did it cost?" form={form}>
      <GroupedCard isInset>
        <ListRow
          title={title ?? sku}
          maxTitleLines={2}
          subtitle={sku}
          // Leaving would lose the typed cost.
          onPress={asin && !form.isDirty ? () => openProduct(asin) : undefined}
        />
      </GroupedCard>
      <MoneyField
        label="Cost of one unit"
        currency={currency}
        autoFocus
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('unitCost')}
      />
      <AppText variant="caption" color="textMuted">
        Include tax, shipping and prep. It applies to every unit of this SKU
        that isn't in your lists, and adds nothing to them.
      </AppText>
    </FormBottomSheet>
  );
}
