import type {Ref} from 'react';

import type {ViewHandle} from '../../../components/forms/FormScrollView';
import {MoneyField} from '../../../components/forms/MoneyField';
import {StepperField} from '../../../components/forms/StepperField';
import {TextField} from '../../../components/forms/TextField';
import {CostDerivation} from '../../../components/product/CostDerivation';
import {
  getCostLabel,
  getQuantityLabel,
} from '../../../components/product/costText';
import {VerdictCard} from '../../../components/product/VerdictCard';
import {Notice} from '../../../components/ui/feedback/Notice';
import {Row} from '../../../components/ui/Row';
import {MAX_QUANTITY} from '../../../validations/fields.validation';
import {getHeadline} from './profitText';
import type {ProfitCalculator} from './useProfitForm';
import {ProfitBreakdown} from './ProfitBreakdown';
import {ProfitSummary} from './ProfitSummary';

// The screen's footer has Done, so iOS needs no toolbar above the number pad.
const SHARED_FIELD_PROPS = {isWide: true, returnKeyType: 'default'} as const;

interface ProfitCardProps {
  ref: Ref<ViewHandle>;
  calculator: ProfitCalculator;
}

export function ProfitCard({ref, calculator}: ProfitCardProps) {
  const {product, form, figures, evaluation, feeState} = calculator;
  const {currency} = product;

  return (
    <VerdictCard
      testID="profit-card"
      tone={getHeadline(calculator).tone}
      header={<ProfitSummary calculator={calculator} />}
      ref={ref}>
      <Row align="flex-start">
        <MoneyField
          label={getCostLabel(evaluation.costAdjustment)}
          currency={currency}
          {...SHARED_FIELD_PROPS}
          {...form.getFieldProps('shelfPrice')}
        />
        <MoneyField
          label="Sell price"
          placeholder="—"
          currency={currency}
          {...SHARED_FIELD_PROPS}
          {...form.getFieldProps('sellPrice')}
          value={calculator.sellPriceText}
        />
        <StepperField
          label={getQuantityLabel(evaluation.costAdjustment)}
          maxValue={MAX_QUANTITY}
          {...SHARED_FIELD_PROPS}
          {...form.getFieldProps('quantity')}
        />
      </Row>
      {product.weightLb === null && (
        <Row>
          <TextField
            label="Weight in lb"
            placeholder="Amazon lists no weight"
            keyboardType="decimal-pad"
            selectTextOnFocus
            {...SHARED_FIELD_PROPS}
            {...form.getFieldProps('weightLb')}
          />
        </Row>
      )}
      <CostDerivation
        shelfPrice={figures.shelfPrice}
        adjustment={evaluation.costAdjustment}
        currency={currency}
      />
      {feeState.error && (
        <Notice
          tone="warning"
          text="Couldn't get exact fees for this price."
          action={{label: 'Retry', onPress: feeState.refetchFees}}
        />
      )}
      <ProfitBreakdown calculator={calculator} />
    </VerdictCard>
  );
}
