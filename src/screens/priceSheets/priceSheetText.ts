import {formatGtin} from '../../models/barcode/barcode';
import type {ColumnField} from '../../models/priceSheets/priceSheetColumns';
import {getLookupProgress} from '../../models/priceSheets/priceSheetProgress';
import type {RowOutcome} from '../../models/priceSheets/priceSheetResults';
import type {ParsedRow, PriceSheet, RowError} from '../../types/api';
import {formatCount, formatNumber} from '../../utils/number';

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
