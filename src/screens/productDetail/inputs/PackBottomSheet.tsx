import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {StepperField} from '../../../components/forms/StepperField';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {useForm} from '../../../hooks/useForm';
import {
  MAX_UNITS_PER_LISTING,
  packFormSchema,
} from '../../../validations/profit.validation';
import type {ProfitCalculator} from '../profit/useProfitForm';

interface PackBottomSheetProps {
  calculator: ProfitCalculator;
  onClose: () => void;
}

export function PackBottomSheet({calculator, onClose}: PackBottomSheetProps) {
  const {packSize} = calculator.product;
  const form = useForm({
    schema: packFormSchema,
    initialValues: {
      unitsPerListing: String(calculator.figures.unitsPerListing),
    },
    onSubmit: ({unitsPerListing}) => {
      calculator.setUnitsPerListing(unitsPerListing);
      onClose();
    },
  });

  return (
    <BottomSheet
      title="Pack size"
      subtitle={
        packSize === null
          ? "Amazon doesn't list this as a multipack."
          : `Amazon lists this as a pack of ${packSize}.`
      }
      hasUnsavedInput={form.isDirty}
      footer={<Button label="Apply" onPress={form.submitForm} />}>
      <StepperField
        label="Shelf units in one listing"
        maxValue={MAX_UNITS_PER_LISTING}
        {...form.getFieldProps('unitsPerListing')}
      />
      <AppText variant="caption" color="textMuted">
        How many of the item in your hand does one Amazon customer get? Use 1 if
        the shop already sells the whole pack.
      </AppText>
    </BottomSheet>
  );
}
