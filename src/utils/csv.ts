import Papa from 'papaparse';

import type {CsvFile} from '../platform/platform';
import {normalizeText} from './text';

// Papa Parse's default pattern misses multi-line cells and escapes negative numbers.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)\s*[=+\-@\t\r]/;
const MAX_FILE_STEM_LENGTH = 90;

export interface CsvColumn<Row> {
  header: string;
  getValue: (row: Row) => string | number | null;
}

/** Builds a CSV file in which no cell can be read as a spreadsheet formula. */
export function buildCsvFile<Row>(
  title: string,
  columns: CsvColumn<Row>[],
  rows: readonly Row[],
): CsvFile {
  const content = Papa.unparse(
    {
      fields: columns.map(column => column.header),
      data: rows.map(row => columns.map(column => column.getValue(row))),
    },
    {escapeFormulae: FORMULA_PATTERN},
  );
  return {name: `${buildFileStem(title)}.csv`, content};
}

function buildFileStem(title: string): string {
  const words = normalizeText(title).match(/[a-z0-9]+/g);
  return words?.join('-').slice(-MAX_FILE_STEM_LENGTH) ?? 'export';
}
