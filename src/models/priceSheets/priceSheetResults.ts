import {countBy} from 'es-toolkit';

import type {RowMatch, RowResult} from '../../types/api';
import {getDefaultInputs} from '../pricing/purchaseInputs';
import {
  parseProductDetail,
  parseRestriction,
  toRequiredData,
} from '../product/listingData';
import type {ProductInputs} from '../product/productRecord';
import type {VerdictContext} from '../verdict/reason';
import {
  combineVerdicts,
  compareVerdicts,
  evaluateVerdict,
  type Verdict,
} from '../verdict/verdict';

export type RowOutcome = 'matched' | 'unmatched' | 'unreadable';
/** Every row is in exactly one category. */
type RowCategory = 'buy' | 'check' | 'skip' | 'unmatched' | 'unreadable';
export type ResultFilter = 'all' | RowCategory;
export type SortKey = 'verdict' | 'profit' | 'roi' | 'maxShelfPrice' | 'sales';

export interface EvaluatedRow {
  row: RowResult;
  /** One for each of the row's listings, best first. */
  listingVerdicts: Verdict[];
  /** Null if the row has no listing. */
  verdict: Verdict | null;
}

interface RowListing {
  row: RowResult;
  match: RowMatch;
  /** The weight and pack size that the user saved for the product. */
  productInputs?: Partial<ProductInputs>;
}

export interface ResultView {
  filter: ResultFilter;
  sortKey: SortKey;
}

const SORT_VALUE_GETTERS = {
  profit: ({evaluation}: Verdict) => evaluation.profit?.profitPerUnit,
  roi: ({evaluation}: Verdict) => evaluation.profit?.roiPercent,
  maxShelfPrice: ({evaluation}: Verdict) => evaluation.maxShelfPrice,
  sales: ({listing}: Verdict) => listing.product.salesEstimate,
};

/** Judges one listing of `row` at the row's own cost, as of the row's lookup. */
export function evaluateMatch(
  {row, match, productInputs}: RowListing,
  context: Omit<VerdictContext, 'asOf'>,
): Verdict {
  const listing = {
    ...parseProductDetail(match.product),
    restriction: parseRestriction(match.restriction),
    eligibility: toRequiredData(match.eligibility, match.eligibilityStatus),
  };
  const inputs = {
    ...getDefaultInputs(context.parameters),
    ...getRowInputs(row),
    ...productInputs,
  };
  const asOf = new Date(row.lookedUpAt);
  return evaluateVerdict(listing, inputs, {...context, asOf});
}

/** Returns the inputs that belong to `row`. The server looks every row up as new, for FBA. */
export function getRowInputs({unitCost}: RowResult) {
  return {
    shelfPrice: unitCost,
    condition: 'new',
    fulfillmentChannel: 'amazon',
  } as const;
}

export function buildEvaluatedRow(
  row: RowResult,
  verdicts: Verdict[],
): EvaluatedRow {
  return {
    row,
    listingVerdicts: [...verdicts].sort(compareVerdicts),
    verdict: combineVerdicts(verdicts),
  };
}

export function getRowOutcome({error, matches}: RowResult): RowOutcome {
  if (error) {
    return 'unreadable';
  }
  return matches.length > 0 ? 'matched' : 'unmatched';
}

export function countRows(rows: EvaluatedRow[]): Record<ResultFilter, number> {
  const counts: Partial<Record<RowCategory, number>> = countBy(
    rows,
    getRowCategory,
  );
  const zeroCounts = {buy: 0, check: 0, skip: 0, unmatched: 0, unreadable: 0};
  return {all: rows.length, ...zeroCounts, ...counts};
}

/** Filters `rows` and sorts them best first. Rows with no listing come last. */
export function applyResultView(
  rows: EvaluatedRow[],
  {filter, sortKey}: ResultView,
): EvaluatedRow[] {
  const visibleRows = rows.filter(
    row => filter === 'all' || getRowCategory(row) === filter,
  );
  if (sortKey === 'verdict') {
    return visibleRows.sort(compareRowVerdicts);
  }
  const getValue = SORT_VALUE_GETTERS[sortKey];
  return visibleRows
    .map(row => ({
      row,
      value: Number(
        (row.verdict && getValue(row.verdict)) ?? -Number.MAX_VALUE,
      ),
    }))
    .sort((first, second) => second.value - first.value)
    .map(({row}) => row);
}

function compareRowVerdicts(first: EvaluatedRow, second: EvaluatedRow): number {
  return first.verdict && second.verdict
    ? compareVerdicts(first.verdict, second.verdict)
    : Number(!first.verdict) - Number(!second.verdict);
}

function getRowCategory({row, verdict}: EvaluatedRow): RowCategory {
  if (verdict === null) {
    return row.error ? 'unreadable' : 'unmatched';
  }
  return verdict.status === 'checking' ? 'check' : verdict.status;
}
