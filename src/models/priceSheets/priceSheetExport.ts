import type {CsvFile} from '../../platform/platform';
import type {RowResult} from '../../types/api';
import {buildCsvFile, type CsvColumn} from '../../utils/csv';
import {meetsThresholds} from '../pricing/evaluation';
import {RESTRICTION_LABELS} from '../product/restriction';
import {type EvaluatedMatch, getRowOutcome} from './priceSheetResults';
import {
  describeRowError,
  formatRowCode,
  ROW_OUTCOME_LABELS,
} from './priceSheetText';

type ExportLine = Partial<EvaluatedMatch> & {row: RowResult};

const COLUMNS: CsvColumn<ExportLine>[] = [
  {header: 'Row', getValue: ({row}) => row.rowNumber},
  {
    header: 'Result',
    getValue: ({row}) => ROW_OUTCOME_LABELS[getRowOutcome(row)],
  },
  {header: 'Code', getValue: ({row}) => formatRowCode(row)},
  {header: 'Description', getValue: ({row}) => row.description},
  {header: 'Unit Cost', getValue: ({row}) => row.unitCost},
  {header: 'ASIN', getValue: ({product}) => product?.asin ?? null},
  {header: 'Title', getValue: ({product}) => product?.title ?? null},
  {header: 'Category', getValue: ({product}) => product?.category ?? null},
  {header: 'Rank', getValue: ({product}) => product?.currentRank ?? null},
  {
    header: '30-Day Sales',
    getValue: ({product}) => product?.salesEstimate ?? null,
  },
  {
    header: 'Restriction',
    getValue: ({restriction}) =>
      restriction ? RESTRICTION_LABELS[restriction.status] : null,
  },
  {header: 'Currency', getValue: ({product}) => product?.currency ?? null},
  {header: 'Price', getValue: ({product}) => product?.price ?? null},
  {
    header: 'Fees',
    getValue: ({product}) => product?.feeEstimate?.total ?? null,
  },
  {
    header: 'Units Per Listing',
    getValue: ({evaluation}) =>
      evaluation?.costAdjustment.unitsPerListing ?? null,
  },
  {
    header: 'Buy Cost',
    getValue: ({evaluation}) => evaluation?.buyCost?.toFixed(2) ?? null,
  },
  {
    header: 'Profit',
    getValue: ({evaluation}) =>
      evaluation?.profit?.profitPerUnit.toFixed(2) ?? null,
  },
  {
    header: 'ROI %',
    getValue: ({evaluation}) =>
      evaluation?.profit?.roiPercent?.toFixed(1) ?? null,
  },
  {
    header: 'Pay Up To',
    getValue: ({evaluation}) => evaluation?.maxShelfPrice?.toFixed(2) ?? null,
  },
  {header: 'Meets Targets', getValue: formatThresholdResult},
  {
    header: 'Problem',
    getValue: ({row}) => row.error && describeRowError(row.error),
  },
];

export function buildPriceSheetCsv(
  title: string,
  lines: ExportLine[],
): CsvFile {
  return buildCsvFile(title, COLUMNS, lines);
}

function formatThresholdResult({evaluation}: ExportLine): string | null {
  if (!evaluation?.profit) {
    return null;
  }
  return meetsThresholds(evaluation) ? 'Yes' : 'No';
}
