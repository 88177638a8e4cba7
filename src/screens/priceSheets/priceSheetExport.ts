import {RESTRICTION_LABELS} from '../../components/product/restrictionText';
import {
  describeOverrides,
  describeReasons,
  getVerdictAppearance,
} from '../../components/product/verdictText';
import {
  type EvaluatedRow,
  getRowOutcome,
} from '../../models/priceSheets/priceSheetResults';
import {getKnownValue} from '../../models/product/remoteData';
import {
  getRecommendedMaxPrice,
  requireListingChoice,
  type Verdict,
} from '../../models/verdict/verdict';
import type {CsvFile} from '../../platform/platform';
import type {RowResult} from '../../types/api';
import {toCalendarDate} from '../../utils/calendarDate';
import {buildCsvFile, type CsvColumn} from '../../utils/csv';
import {
  describeRowError,
  formatRowCode,
  ROW_OUTCOME_LABELS,
} from './priceSheetText';

/** One listing of a row, or a row with no listing. */
interface ExportLine {
  row: RowResult;
  verdict: Verdict | null;
  supplier: string | null;
}

/** Creates a column that is empty for a row with no listing. */
function createListingColumn(
  header: string,
  getValue: (verdict: Verdict) => string | number | null | undefined,
): CsvColumn<ExportLine> {
  return {
    header,
    getValue: ({verdict}) => (verdict && getValue(verdict)) ?? null,
  };
}

const COLUMNS: CsvColumn<ExportLine>[] = [
  {header: 'Row', getValue: ({row}) => row.rowNumber},
  {
    header: 'Result',
    getValue: ({row}) => ROW_OUTCOME_LABELS[getRowOutcome(row)],
  },
  {header: 'Code', getValue: ({row}) => formatRowCode(row)},
  {header: 'Description', getValue: ({row}) => row.description},
  {header: 'Unit Cost', getValue: ({row}) => row.unitCost},
  createListingColumn('ASIN', ({listing}) => listing.product.asin),
  createListingColumn('Title', ({listing}) => listing.product.title),
  createListingColumn('Category', ({listing}) => listing.product.category),
  createListingColumn('Rank', ({listing}) => listing.product.currentRank),
  createListingColumn(
    '30-Day Sales',
    ({listing}) => listing.product.salesEstimate,
  ),
  createListingColumn('Restriction', formatRestriction),
  createListingColumn('Currency', ({listing}) => listing.product.currency),
  createListingColumn('Price', ({evaluation}) =>
    evaluation.sellPrice?.toFixed(2),
  ),
  createListingColumn('Fees', ({evaluation}) =>
    evaluation.fees?.total.toFixed(2),
  ),
  createListingColumn(
    'Units Per Listing',
    ({evaluation}) => evaluation.costAdjustment.unitsPerListing,
  ),
  createListingColumn('Buy Cost', ({evaluation}) =>
    evaluation.buyCost?.toFixed(2),
  ),
  createListingColumn('Profit', ({evaluation}) =>
    evaluation.profit?.profitPerUnit.toFixed(2),
  ),
  createListingColumn('ROI %', ({evaluation}) =>
    evaluation.profit?.roiPercent?.toFixed(1),
  ),
  createListingColumn('Pay Up To', verdict =>
    getRecommendedMaxPrice(verdict)?.toFixed(2),
  ),
  createListingColumn('Meets Targets', formatThresholdResult),
  {
    header: 'Problem',
    getValue: ({row}) => row.error && describeRowError(row.error),
  },
  createListingColumn(
    'Verdict',
    verdict => getVerdictAppearance(verdict).label,
  ),
  createListingColumn('Reasons', formatReasons),
  createListingColumn('Your Values', describeOverrides),
  createListingColumn('Checked', ({asOf}) => toCalendarDate(asOf)),
  {header: 'Supplier', getValue: ({supplier}) => supplier},
  {header: 'Item Number', getValue: ({row}) => row.itemNumber},
  {header: 'Case Pack', getValue: ({row}) => row.casePack},
  {header: 'Case Cost', getValue: ({row}) => row.caseCost},
];

/** Builds a CSV file with a line for each listing of each of `rows`. */
export function buildPriceSheetCsv(
  {title, supplier}: {title: string; supplier: string | null},
  rows: EvaluatedRow[],
): CsvFile {
  const lines = rows.flatMap(({row, listingVerdicts}): ExportLine[] =>
    listingVerdicts.length === 0
      ? [{row, supplier, verdict: null}]
      : listingVerdicts.map(verdict => ({
          row,
          supplier,
          verdict: requireListingChoice(verdict, listingVerdicts.length),
        })),
  );
  return buildCsvFile(title, COLUMNS, lines);
}

function formatRestriction({listing}: Verdict): string {
  const status = getKnownValue(listing.restriction)?.status;
  return RESTRICTION_LABELS[status ?? 'unknown'];
}

function formatThresholdResult({evaluation}: Verdict): string | null {
  if (!evaluation.profit) {
    return null;
  }
  return evaluation.failedThresholds.length === 0 ? 'Yes' : 'No';
}

function formatReasons(verdict: Verdict): string {
  return describeReasons(verdict)
    .map(({text}) => text)
    .join('; ');
}
