import {parseMoney} from '../../models/pricing/money';
import {type CostAdjustment} from '../../models/pricing/shelfPrice';
import type {Currency} from '../../types/api';
import {MAX_QUANTITY} from '../../validations/fields.validation';
import {MoneyField} from '../forms/MoneyField';
import {StepperField} from '../forms/StepperField';
import {CostDerivation} from '../product/CostDerivation';
import {getCostLabel, getQuantityLabel} from '../product/costText';
import {Row} from '../ui/Row';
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
