import Big from 'big.js';

import type {FeeEstimate} from '../../types/api';
import {roundToCent, sumAmounts} from './money';

const REFERRAL_FEE_TYPE = 'ReferralFee';

export interface Fees {
  lines: {type: string; amount: Big}[];
  total: Big;
  /** False when the sell price is outside the estimate's price range. */
  isExact: boolean;
}

/** Returns whether `estimate` gives exact fees at `sellPrice`. */
export function coversPrice(estimate: FeeEstimate, sellPrice: Big): boolean {
  return sellPrice.gte(estimate.minPrice) && sellPrice.lte(estimate.maxPrice);
}

/** Calculates the fees at `sellPrice` from `estimate`. Only the referral fee depends on price. */
export function calculateFees(estimate: FeeEstimate, sellPrice: Big): Fees {
  const isRepriced = !sellPrice.eq(estimate.price);
  const lines = estimate.lines.map(({type, amount}) => ({
    type,
    amount:
      isRepriced && type === REFERRAL_FEE_TYPE
        ? roundToCent(sellPrice.times(estimate.referralRate))
        : new Big(amount),
  }));
  return {
    lines,
    total: sumAmounts(lines.map(line => line.amount)),
    isExact: coversPrice(estimate, sellPrice),
  };
}
