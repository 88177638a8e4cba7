import Big from 'big.js';

import type {Currency} from '../../types/api';
import {formatNumber, parseDecimal} from '../../utils/number';

const CENT_DECIMAL_PLACES = 2;
const CURRENCY_SIGN_PATTERN = /^(US|CA|C)?\$|\$$/i;

export const CENT = new Big('0.01');
export const HALF_CENT = new Big('0.005');

export const CURRENCY_SYMBOLS: Record<Currency, string> = {
  USD: '$',
  CAD: 'CA$',
};

/** Reads a non-negative amount as people type it. Returns null if invalid. */
export function parseMoney(text: string): Big | null {
  const numberText = text.trim().replace(CURRENCY_SIGN_PATTERN, '');
  return parseDecimal(numberText, CENT_DECIMAL_PLACES);
}

export function roundToCent(amount: Big): Big {
  return amount.round(CENT_DECIMAL_PLACES, Big.roundHalfUp);
}

export function roundDownToCent(amount: Big): Big {
  return amount.round(CENT_DECIMAL_PLACES, Big.roundDown);
}

export function roundUpToCent(amount: Big): Big {
  return amount.round(CENT_DECIMAL_PLACES, Big.roundUp);
}

export function sumAmounts(amounts: (Big | string)[]): Big {
  return amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0));
}

/** Returns the API's form of `amount`, for example "1299.90". */
export function serializeMoney(amount: Big): string {
  return roundToCent(amount).toFixed(CENT_DECIMAL_PLACES);
}

/** Formats `amount`, for example "$1,299.90" or "-$1.00". An unknown amount is a dash. */
export function formatMoney(
  amount: Big | string | null,
  currency: Currency,
): string {
  if (amount === null) {
    return '—';
  }
  const roundedAmount = roundToCent(new Big(amount));
  const sign = roundedAmount.lt(0) ? '-' : '';
  const digits = formatNumber(roundedAmount.abs(), CENT_DECIMAL_PLACES);
  return `${sign}${CURRENCY_SYMBOLS[currency]}${digits}`;
}

/** Like `formatMoney`, with a plus sign before a positive amount. */
export function formatSignedMoney(amount: Big, currency: Currency): string {
  return `${amount.gt(0) ? '+' : ''}${formatMoney(amount, currency)}`;
}

/** Like `formatMoney`, for a text field: an unknown amount is empty. */
export function formatMoneyInput(
  amount: Big | string | null,
  currency: Currency,
): string {
  return amount === null ? '' : formatMoney(amount, currency);
}
