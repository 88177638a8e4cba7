import dayjs from 'dayjs';
import Papa from 'papaparse';

import type {CsvFile} from '../platform/platform';
import {normalizeText} from './text';

// Papa Parse's default pattern misses multi-line cells and escapes negative numbers.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)\s*[=+\-@\t\r]/;
const MAX_SLUG_LENGTH = 90;

export interface CsvColumn<Row> {
  header: string;
  getValue: (row: Row) => string | number | null;
}

/**
 * Builds a CSV file in which no cell can be read as a spreadsheet formula.
 * Excel needs the byte order mark to read the file as UTF-8.
 */
export function buildCsvFile<Row>(
  title: string,
  columns: CsvColumn<Row>[],
  rows: readonly Row[],
  {hasByteOrderMark = true} = {},
): CsvFile {
  const text = Papa.unparse(
    {
      fields: columns.map(column => column.header),
      data: rows.map(row => columns.map(column => column.getValue(row))),
    },
    {escapeFormulae: FORMULA_PATTERN},
  );
  return {
    name: buildFileName(title),
    content: hasByteOrderMark ? Papa.BYTE_ORDER_MARK + text : text,
  };
}

/** Returns true if `buildCsvFile` would prefix `text` with an apostrophe. */
export function needsFormulaEscape(text: string): boolean {
  return FORMULA_PATTERN.test(text);
}

/** Builds a name from `title` and the current time, so that each export has its own. */
function buildFileName(title: string): string {
  const words = normalizeText(title).match(/[a-z0-9]+/g);
  const slug = words?.join('-').slice(-MAX_SLUG_LENGTH) ?? 'export';
  return `${slug}-${dayjs().format('YYYY-MM-DD-HHmmss')}.csv`;
}
