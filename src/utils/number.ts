import Big from 'big.js';

// Each pattern captures the integer part and the fraction.
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/, // 1299.99 or 1299,99
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,299.99
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/, // 1.299,99
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/, // 1 299,99
];

/**
 * Reads a non-negative number with either decimal separator. Returns null if no
 * reading of `text` has at most `maxDecimalPlaces`.
 */
export function parseDecimal(
  text: string,
  maxDecimalPlaces: number,
): Big | null {
  for (const pattern of NUMBER_PATTERNS) {
    const [, integerPart = '', fraction = ''] = pattern.exec(text.trim()) ?? [];
    const hasDigits = integerPart !== '' || fraction !== '';
    if (hasDigits && fraction.length <= maxDecimalPlaces) {
      return new Big(`0${integerPart.replace(/\D/g, '')}.${fraction}0`);
    }
  }
  return null;
}

export function parsePercent(
  text: string,
  maxDecimalPlaces: number,
): Big | null {
  return parseDecimal(text.trim().replace(/%$/, ''), maxDecimalPlaces);
}

export function toBigOrNull(value: string | null): Big | null {
  return value === null ? null : new Big(value);
}

export function formatNumber(value: Big | number, decimalPlaces = 0): string {
  return new Big(value)
    .round(decimalPlaces)
    .toFixed(decimalPlaces)
    .replace(/\d+/, integerPart =>
      integerPart.replace(/\B(?=(\d{3})+$)/g, ','),
    );
}

export function formatRank(rank: number | null): string {
  return rank === null ? 'No rank' : `#${formatNumber(rank)}`;
}

/** Like `formatRank`, with three significant digits from 100,000: "#172k" or "#12.3M". */
export function formatShortRank(rank: number | null): string {
  if (rank === null || rank < 100_000) {
    return formatRank(rank);
  }
  const thousands = new Big(rank).prec(3).div(1000);
  return thousands.lt(1000) ? `#${thousands}k` : `#${thousands.div(1000)}M`;
}

export function formatPercent(percent: Big | null, decimalPlaces = 0): string {
  return percent === null ? '—' : `${formatNumber(percent, decimalPlaces)}%`;
}

/** For example "1 item" or "1,200 items". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
