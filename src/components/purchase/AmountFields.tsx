import {parseMoney} from '../../models/money';
import {
  type CostAdjustment,
  getCostLabel,
  getQuantityLabel,
} from '../../models/shelfPrice';
import type {Currency} from '../../types/api';
import {MAX_QUANTITY} from '../../validations/fields.validation';
import {CostDerivation} from '../CostDerivation';
import {MoneyField} from '../fields/MoneyField';
import {StepperField} from '../fields/StepperField';
import {Row} from '../Row';
import type {PurchaseForm} from './usePurchaseForm';

interface AmountFieldsProps {
  form: PurchaseForm;
  currency: Currency;
  adjustment: CostAdjustment;
}

export function AmountFields({form, currency, adjustment}: AmountFieldsProps) {
  return (
    <>
      <Row align="flex-start">
        <StepperField
          label={getQuantityLabel(adjustment)}
          isWide
          maxValue={MAX_QUANTITY}
          {...form.getFieldProps('quantity')}
        />
        <MoneyField
          label={getCostLabel(adjustment)}
          isWide
          currency={currency}
          {...form.getFieldProps('buyCost')}
        />
        <MoneyField
          label="List price"
          placeholder="Optional"
          isWide
          currency={currency}
          {...form.getFieldProps('listPrice')}
        />
      </Row>
      <CostDerivation
        shelfPrice={parseMoney(form.values.buyCost)}
        adjustment={adjustment}
        currency={currency}
      />
    </>
  );
}
