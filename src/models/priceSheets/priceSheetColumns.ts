import type {ColumnMapping, Currency} from '../../types/api';

export type ColumnField = 'codeIndex' | 'costIndex' | 'casePackIndex';

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const FOREIGN_CURRENCY_PATTERNS: Record<Currency, RegExp> = {
  USD: /[€£]|\b(EUR|GBP|CAD)\b|\bCA?\$/i,
  CAD: /[€£]|\b(EUR|GBP|USD)\b|\bUS\$/i,
};

/** Returns the column's header or, if it has none, its spreadsheet name. */
export function getColumnName(headers: string[], index: number): string {
  const firstLetter = COLUMN_LETTERS.charAt(
    Math.floor(index / COLUMN_LETTERS.length) - 1,
  );
  const lastLetter = COLUMN_LETTERS.charAt(index % COLUMN_LETTERS.length);
  return headers[index] || `Column ${firstLetter}${lastLetter}`;
}

/** Returns the fields that need a column before the sheet can start. */
export function listMissingColumns(
  columnMapping: ColumnMapping,
): ColumnField[] {
  const requiredFields: ColumnField[] = columnMapping.isCostPerCase
    ? ['codeIndex', 'casePackIndex']
    : ['codeIndex'];
  return requiredFields.filter(field => columnMapping[field] === null);
}

export function assignColumn(
  columnMapping: ColumnMapping,
  field: ColumnField,
  index: number | null,
): ColumnMapping {
  if (field === 'costIndex' && index !== columnMapping.costIndex) {
    // Dividing a unit cost by the previous column's case pack would overstate the profit.
    return {
      ...columnMapping,
      costIndex: index,
      isCostPerCase: false,
      decimalSeparator: null,
    };
  }
  return {...columnMapping, [field]: index};
}

/** Returns the sign or code in `text` of a currency other than `currency`. */
export function findForeignCurrency(
  text: string,
  currency: Currency,
): string | null {
  return FOREIGN_CURRENCY_PATTERNS[currency].exec(text)?.[0] ?? null;
}
