import Big from 'big.js';

import type {OfferSummary, RankHistory} from '../../types/api';
import {calculatePercent} from '../pricing/profit';

/** An average over fewer days than this is not shown or compared. */
export const MIN_HISTORY_DAYS = 7;
const PRICE_SPIKE_THRESHOLD_PERCENT = 25;

/** Returns how far `price` is above its average, or null if it is no spike. */
export function calculatePriceSpikePercent(
  price: string,
  {averagePrice, priceDayCount}: RankHistory,
): Big | null {
  if (averagePrice === null || priceDayCount < MIN_HISTORY_DAYS) {
    return null;
  }
  const increasePercent = calculatePercent(
    new Big(price).minus(averagePrice),
    new Big(averagePrice),
  );
  return increasePercent?.gt(PRICE_SPIKE_THRESHOLD_PERCENT)
    ? increasePercent
    : null;
}

/** Divides the monthly sales evenly among the FBA sellers and the user. */
export function calculateMonthlyShare(
  salesEstimate: number,
  {fbaOfferCount}: OfferSummary,
): number {
  return Math.round(salesEstimate / (fbaOfferCount + 1));
}
