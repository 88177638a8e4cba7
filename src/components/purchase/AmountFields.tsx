import * as v from 'valibot';

import {parseMoney} from '../../models/pricing/money';
import type {Currency} from '../../types/api';
import {formatCount} from '../../utils/number';
import {costAdjustmentSchema} from '../../validations/buyList.validation';
import {MAX_QUANTITY} from '../../validations/fields.validation';
import {MoneyField} from '../forms/MoneyField';
import {StepperField} from '../forms/StepperField';
import {CostDerivation} from '../product/CostDerivation';
import {getCostLabel, getQuantityLabel} from '../product/costText';
import {AppText} from '../ui/AppText';
import {Row} from '../ui/Row';
import type {PurchaseForm} from './usePurchaseForm';

interface AmountFieldsProps {
  form: PurchaseForm;
  currency: Currency;
}

export function AmountFields({form, currency}: AmountFieldsProps) {
  const {values} = form;
  const adjustmentResult = v.safeParse(costAdjustmentSchema, values);
  const adjustment = adjustmentResult.success ? adjustmentResult.output : null;

  return (
    <>
      <Row align="flex-start">
        <StepperField
          label={getQuantityLabel(values)}
          isWide
          maxValue={MAX_QUANTITY}
          {...form.getFieldProps('quantity')}
        />
        <MoneyField
          label={adjustment ? getCostLabel(adjustment) : 'Tag price'}
          isWide
          currency={currency}
          {...form.getFieldProps('shelfPrice')}
        />
        <MoneyField
          label="List price"
          placeholder="Optional"
          isWide
          currency={currency}
          {...form.getFieldProps('listPrice')}
        />
      </Row>
      {adjustment && (
        <CostDerivation
          shelfPrice={parseMoney(values.shelfPrice)}
          adjustment={adjustment}
          currency={currency}
        />
      )}
      {values.leftoverUnitCount > 0 && (
        <AppText variant="caption" color="textMuted">
          {`The packs also share the cost of ${formatCount(values.leftoverUnitCount, 'spare unit')}.`}
        </AppText>
      )}
    </>
  );
}
