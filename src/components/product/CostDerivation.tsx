import type Big from 'big.js';

import {formatMoney} from '../../models/pricing/money';
import {
  calculateBuyCost,
  type CostAdjustment,
  isCostAdjusted,
} from '../../models/pricing/shelfPrice';
import type {Currency} from '../../types/api';
import {AppText} from '../ui/AppText';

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
  const {unitsPerListing, salesTaxPercent} = adjustment;
  const units = unitsPerListing > 1 ? `${unitsPerListing} × ` : '';
  const tax = Number(salesTaxPercent) > 0 ? ` + ${salesTaxPercent}% tax` : '';

  if (shelfPrice === null) {
    return (
      <AppText variant="caption" color="textMuted">
        {`Buy cost = ${units}shelf price${tax}`}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color="textMuted">
      {`${units}${formatMoney(shelfPrice, currency)}${tax} = `}
      <AppText variant="captionStrong">
        {formatMoney(calculateBuyCost(shelfPrice, adjustment), currency)}
      </AppText>
      {' buy cost'}
    </AppText>
  );
}
