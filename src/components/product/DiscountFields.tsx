import {useState} from 'react';
import {View} from 'react-native';

import type {FieldProps} from '../../hooks/useForm';
import {ChipGroup} from '../forms/ChipGroup';
import {PercentField} from '../forms/PercentField';
import {AppText} from '../ui/AppText';
import {Row} from '../ui/Row';

const CUSTOM_OPTION = {value: 'custom', label: 'Other'};
const PRESET_OPTIONS = [
  {value: '0', label: 'None'},
  {value: '30', label: '30%'},
  {value: '50', label: '50%'},
  {value: '70', label: '70%'},
];

interface DiscountFieldsProps {
  getFieldProps: (
    name: 'discountPercent' | 'extraDiscountPercent' | 'salesTaxPercent',
  ) => FieldProps<string>;
}

/** The fields of `discountFormSchema`: a discount, a further discount and sales tax. */
export function DiscountFields({getFieldProps}: DiscountFieldsProps) {
  const discountProps = getFieldProps('discountPercent');
  const [isCustom, setIsCustom] = useState(
    PRESET_OPTIONS.every(option => option.value !== discountProps.value),
  );

  function selectOption(value: string): void {
    setIsCustom(value === CUSTOM_OPTION.value);
    if (value !== CUSTOM_OPTION.value) {
      discountProps.onChange(value);
    }
  }

  return (
    <>
      <View>
        <AppText aria-hidden variant="label" color="textMuted">
          Off the tag
        </AppText>
        <ChipGroup
          label="Off the tag"
          options={[...PRESET_OPTIONS, CUSTOM_OPTION]}
          value={isCustom ? CUSTOM_OPTION.value : discountProps.value}
          onChange={selectOption}
        />
      </View>
      <Row align="flex-start">
        {isCustom && <PercentField label="Discount" {...discountProps} />}
        <PercentField
          label="Then a further"
          {...getFieldProps('extraDiscountPercent')}
        />
        <PercentField label="Sales tax" {...getFieldProps('salesTaxPercent')} />
      </Row>
    </>
  );
}
