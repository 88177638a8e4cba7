import {useState} from 'react';

import {FieldError} from '../../../components/forms/Field';
import {MoneyField} from '../../../components/forms/MoneyField';
import {StepperField} from '../../../components/forms/StepperField';
import {TextField} from '../../../components/forms/TextField';
import {
  getCostLabel,
  getQuantityLabel,
} from '../../../components/product/costText';
import {Row} from '../../../components/ui/Row';
import type {Verdict} from '../../../models/verdict/verdict';
import {MAX_QUANTITY} from '../../../validations/fields.validation';
import type {ProfitForm} from './useProfitForm';

// The screen's footer has Done, so iOS needs no toolbar above the number pad.
const SHARED_FIELD_PROPS = {isWide: true, returnKeyType: 'default'} as const;

interface ProfitFieldsProps {
  verdict: Verdict;
  form: ProfitForm;
}

export function ProfitFields({verdict, form}: ProfitFieldsProps) {
  const {listing, inputs, evaluation} = verdict;
  const {currency, weightLb} = listing.product;
  const hasPostageField = inputs.fulfillmentChannel === 'merchant';
  // Read once, so that clearing a remembered weight does not remove its field.
  const [hasRememberedWeight] = useState(inputs.weightLb !== null);
  const hasWeightField = weightLb === null || hasRememberedWeight;
  // These three fields are too narrow for their errors, which go below the row.
  const {error: costError, ...costProps} = form.getFieldProps('shelfPrice');
  const {error: priceError, ...priceProps} = form.getPrefilledFieldProps(
    'sellPrice',
    evaluation.sellPrice,
  );
  const {error: quantityError, ...quantityProps} =
    form.getFieldProps('quantity');

  return (
    <>
      <Row align="flex-start">
        <MoneyField
          label={getCostLabel(evaluation.costAdjustment)}
          currency={currency}
          {...SHARED_FIELD_PROPS}
          isInvalid={costError !== undefined}
          {...costProps}
        />
        <MoneyField
          label="Sell price"
          currency={currency}
          {...SHARED_FIELD_PROPS}
          isInvalid={priceError !== undefined}
          {...priceProps}
        />
        <StepperField
          label={getQuantityLabel(evaluation.costAdjustment)}
          maxValue={MAX_QUANTITY}
          {...SHARED_FIELD_PROPS}
          isInvalid={quantityError !== undefined}
          {...quantityProps}
        />
      </Row>
      <FieldError error={costError ?? priceError ?? quantityError} />
      {(hasPostageField || hasWeightField) && (
        <Row align="flex-start">
          {hasPostageField && (
            <MoneyField
              ref={form.postageFieldRef}
              label="Postage"
              currency={currency}
              {...SHARED_FIELD_PROPS}
              {...form.getPrefilledFieldProps(
                'postage',
                evaluation.unitCosts?.postage ?? null,
              )}
            />
          )}
          {hasWeightField && (
            <TextField
              ref={form.weightFieldRef}
              label="Weight in lb"
              placeholder="Not listed"
              keyboardType="decimal-pad"
              selectTextOnFocus
              {...SHARED_FIELD_PROPS}
              {...form.getFieldProps('weightLb')}
            />
          )}
        </Row>
      )}
    </>
  );
}
