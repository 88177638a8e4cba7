import type {Form} from '../../hooks/useForm';
import {MAX_STORAGE_MONTHS} from '../../validations/parameters.validation';
import {OptionList} from '../forms/OptionList';
import {StepperField} from '../forms/StepperField';

const PLACEMENT_OPTIONS = [
  {
    value: false,
    label: 'No placement fee',
    description: 'I split shipments as Amazon asks.',
  },
  {
    value: true,
    label: 'I pay for placement',
    description:
      "I send to one warehouse. Counts the middle of Amazon's range, in the US only.",
  },
];

interface StorageFieldsProps {
  form: Form<{storageMonths: string; paysPlacementFee: boolean}>;
}

/** The fields of `storageSchema`. */
export function StorageFields({form}: StorageFieldsProps) {
  return (
    <>
      <StepperField
        label="Months in storage"
        minValue={0}
        maxValue={MAX_STORAGE_MONTHS}
        {...form.getFieldProps('storageMonths')}
      />
      <OptionList
        label="Placement"
        options={PLACEMENT_OPTIONS}
        {...form.getFieldProps('paysPlacementFee')}
      />
    </>
  );
}
