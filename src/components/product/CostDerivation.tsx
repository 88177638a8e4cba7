import type Big from 'big.js';

import {formatMoney} from '../../models/pricing/money';
import {
  calculateBuyCost,
  type CostAdjustment,
  isCostAdjusted,
} from '../../models/pricing/shelfPrice';
import type {Currency} from '../../types/api';
import {AppText} from '../ui/AppText';
import {formatCostFormula} from './costText';

interface CostDerivationProps {
  shelfPrice: Big | null;
  adjustment: CostAdjustment;
  currency: Currency;
}

/** Shows how a shelf price becomes the buy cost, where a pack or tax applies. */
export function CostDerivation({
  shelfPrice,
  adjustment,
  currency,
}: CostDerivationProps) {
  if (!isCostAdjusted(adjustment)) {
    return null;
  }
  if (shelfPrice === null) {
    return (
      <AppText variant="caption" color="textMuted">
        {`Buy cost = ${formatCostFormula('tag price', adjustment)}`}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color="textMuted">
      {`${formatCostFormula(formatMoney(shelfPrice, currency), adjustment)} = `}
      <AppText variant="captionStrong">
        {formatMoney(calculateBuyCost(shelfPrice, adjustment), currency)}
      </AppText>
      {' buy cost'}
    </AppText>
  );
}
