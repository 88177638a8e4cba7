import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {DiscountFields} from '../../../components/product/DiscountFields';
import {Button} from '../../../components/ui/Button';
import {useForm} from '../../../hooks/useForm';
import type {CostAdjustment} from '../../../models/pricing/shelfPrice';
import {discountFormSchema} from '../../../validations/profit.validation';

type DiscountValues = Omit<CostAdjustment, 'unitsPerListing'>;

interface DiscountBottomSheetProps {
  values: DiscountValues;
  onApply: (values: DiscountValues) => void;
}

export function DiscountBottomSheet({
  values,
  onApply,
}: DiscountBottomSheetProps) {
  const form = useForm({
    schema: discountFormSchema,
    initialValues: values,
    onSubmit: onApply,
  });
  return (
    <BottomSheet
      title="Discount and tax"
      subtitle="For this product only."
      hasUnsavedInput={form.isDirty}
      footer={<Button label="Apply" onPress={form.submitForm} />}>
      <DiscountFields getFieldProps={form.getFieldProps} />
    </BottomSheet>
  );
}
