import {isNil} from 'es-toolkit';

import {formatGtin} from '../../models/barcode/barcode';
import type {ColumnField} from '../../models/priceSheets/priceSheetColumns';
import {getLookupProgress} from '../../models/priceSheets/priceSheetProgress';
import type {RowOutcome} from '../../models/priceSheets/priceSheetResults';
import type {
  CostOptions,
  DecimalSeparator,
  ParsedRow,
  PriceSheet,
  RowError,
} from '../../types/api';
import {formatCount, formatNumber} from '../../utils/number';
import {joinDetails} from '../../utils/text';

const MAX_SAMPLE_LENGTH = 60;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export const COLUMN_FIELD_LABELS: Record<ColumnField, string> = {
  codeIndex: 'Barcode or ASIN',
  costIndex: 'Cost',
  casePackIndex: 'Units per case',
  unitOfMeasureIndex: 'Unit of measure',
  descriptionIndex: 'Description',
  itemNumberIndex: 'Item number',
};

export const ROW_OUTCOME_LABELS: Record<RowOutcome, string> = {
  matched: 'Matched',
  unmatched: 'No listing',
  unreadable: 'Unreadable',
};

export function getPriceSheetName({supplier, fileName}: PriceSheet): string {
  return supplier || fileName;
}

/** Returns the column's header or, if it has none, a name such as "Column C". */
export function getColumnName(headers: string[], index: number): string {
  const firstLetter = COLUMN_LETTERS.charAt(
    Math.floor(index / COLUMN_LETTERS.length) - 1,
  );
  const lastLetter = COLUMN_LETTERS.charAt(index % COLUMN_LETTERS.length);
  return headers[index] || `Column ${firstLetter}${lastLetter}`;
}

/** Returns the name of the cost column, or one such as "List less Discount". */
export function getCostName(
  headers: string[],
  {
    costIndex,
    discountIndex,
  }: {costIndex: number; discountIndex?: number | null},
): string {
  const name = getColumnName(headers, costIndex);
  return isNil(discountIndex)
    ? name
    : `${name} less ${getColumnName(headers, discountIndex)}`;
}

/** Returns what each cost is for, such as "per case" or "per 100". */
export function describeCostBasis(
  headers: string[],
  {isCostPerCase, unitOfMeasureIndex, unitsPerCost}: CostOptions,
): string {
  if (unitOfMeasureIndex !== null && isCostPerCase) {
    return 'per box or case';
  }
  if (unitOfMeasureIndex !== null) {
    return `per ${getColumnName(headers, unitOfMeasureIndex)}`;
  }
  if (isCostPerCase) {
    return 'per case';
  }
  return unitsPerCost === 1 ? 'per unit' : `per ${formatNumber(unitsPerCost)}`;
}

/** Returns, for example, "Coffee: 48.00 / 12 = 4.00 each". */
export function describeExampleCost(row: ParsedRow): string {
  const {unitCost, costFormula, error} = row;
  if (unitCost === null) {
    return error ? describeRowError(error) : 'Empty';
  }
  const name =
    row.description.slice(0, MAX_SAMPLE_LENGTH) || `Row ${row.rowNumber}`;
  const cost = costFormula ? `${costFormula} = ${unitCost}` : unitCost;
  return `${name}: ${cost} each`;
}

/** Gives the value of an ambiguous `cost`, such as "1.250", if `decimalSeparator` starts its decimals. */
export function describeAmbiguousCost(
  cost: string,
  decimalSeparator: DecimalSeparator,
): string {
  const [, leadingDigits, separator, trailingDigits] =
    /(\d+)([.,])(\d+)/.exec(cost) ?? [];
  const point = separator === decimalSeparator ? '.' : '';
  return `“${cost}” means ${Number(`${leadingDigits}${point}${trailingDigits}`)}`;
}

export function formatSampleCells(cells: string[] = []): string {
  const isLong = joinDetails(cells).length > MAX_SAMPLE_LENGTH;
  return joinDetails(isLong ? cells.slice(0, 1) : cells) || 'Empty';
}

export function describeRowError({code, cell}: RowError): string {
  switch (code) {
    case 'extra_cells':
      return 'More cells than the header, so its values may be in the wrong columns.';
    case 'missing_code':
      return 'No barcode or ASIN.';
    case 'invalid_code':
      return `“${cell}” isn't a UPC, EAN, ISBN or ASIN.`;
    case 'rounded_code':
      return `A spreadsheet rounded this barcode to ${cell}.`;
    case 'wrong_check_digit':
      return `Barcode ${cell} has a wrong or missing digit.`;
    case 'invalid_cost':
      return `“${cell}” isn't a cost.`;
    case 'ambiguous_cost':
      return `The cost “${cell}” can be read two ways.`;
    case 'invalid_case_pack':
      return cell
        ? `“${cell}” doesn't say how many units are in a case.`
        : 'No case pack to divide the cost by.';
    case 'invalid_discount':
      return `“${cell}” isn't a discount that can be taken off this price.`;
    case 'possible_case_cost':
      return `“${cell}” looks too high for one unit. It may be the cost of a case.`;
    case 'possible_unit_cost':
      return `“${cell}” looks too low for several units. It may be the cost of one.`;
  }
}

/** Returns, for example, "612 of 960 rows". */
export function describeProgress(priceSheet: PriceSheet): string {
  const {stage, finishedRowCount, totalRowCount} =
    getLookupProgress(priceSheet);
  const noun = stage === 'figures' ? 'row' : 'promising row';
  return `${formatNumber(finishedRowCount)} of ${formatCount(totalRowCount, noun)}`;
}

export function describeTimeLeft({
  remainingSeconds,
}: PriceSheet): string | null {
  return remainingSeconds === null
    ? null
    : `${Math.ceil(remainingSeconds / 60)} min left`;
}

/** Returns the row's ASIN, or its barcode as printed. */
export function formatRowCode({code}: ParsedRow): string | null {
  return code && formatGtin(code);
}
