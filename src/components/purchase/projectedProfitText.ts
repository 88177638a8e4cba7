import type Big from 'big.js';

import {formatMoney} from '../../models/pricing/money';
import type {Currency} from '../../types/api';

/** For example "$21.00 projected profit" or "$5.73 projected loss". */
export function describeProjectedProfit(
  profit: Big,
  currency: Currency,
): string {
  const amount = formatMoney(profit.abs(), currency);
  return `${amount} projected ${profit.lt(0) ? 'loss' : 'profit'}`;
}
