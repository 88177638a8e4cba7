import {BottomSheet} from '../../../components/bottomSheet/BottomSheet';
import {OptionList} from '../../../components/forms/OptionList';
import {StepperField} from '../../../components/forms/StepperField';
import {AppText} from '../../../components/ui/AppText';
import {Button} from '../../../components/ui/Button';
import {useForm} from '../../../hooks/useForm';
import {
  MAX_UNITS_PER_LISTING,
  packFormSchema,
} from '../../../validations/profit.validation';

interface PackBottomSheetProps {
  /** The pack size that the listing suggests. */
  packSize: number | null;
  unitsPerListing: number;
  onConfirm: (unitsPerListing: number) => void;
}

export function PackBottomSheet({
  packSize,
  unitsPerListing,
  onConfirm,
}: PackBottomSheetProps) {
  const form = useForm({
    schema: packFormSchema,
    initialValues: {unitsPerListing: String(unitsPerListing)},
    onSubmit: values => onConfirm(values.unitsPerListing),
  });
  const fieldProps = form.getFieldProps('unitsPerListing');

  return (
    <BottomSheet
      title="Pack size"
      subtitle={
        packSize === null
          ? "Amazon doesn't list this as a multipack."
          : `Amazon lists a pack of ${packSize}. What is in your hand?`
      }
      hasUnsavedInput={form.isDirty}
      footer={<Button label="Apply" onPress={form.submitForm} />}>
      {packSize !== null && (
        <OptionList
          label="What the store sells"
          options={[
            {
              value: String(packSize),
              label: 'A single unit',
              description: `You buy ${packSize} to make one pack.`,
            },
            {
              value: '1',
              label: 'The whole pack',
              description: `The tag is for the pack of ${packSize}.`,
            },
          ]}
          value={fieldProps.value}
          onChange={fieldProps.onChange}
        />
      )}
      <StepperField
        label="Shelf units in one listing"
        maxValue={MAX_UNITS_PER_LISTING}
        {...fieldProps}
      />
      <AppText variant="caption" color="textMuted">
        How many of the item in your hand one Amazon customer gets. It is
        remembered for this product.
      </AppText>
    </BottomSheet>
  );
}
