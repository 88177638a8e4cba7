import type {
  PriceSheet,
  ProductMatch,
  RowResult,
  UserParameters,
} from '../../types/api';
import {toBigOrNull} from '../../utils/number';
import {
  evaluateListing,
  type Evaluation,
  meetsThresholds,
} from '../pricing/evaluation';

export type RowOutcome = 'matched' | 'unmatched' | 'unreadable';
export type SortKey = 'profit' | 'roi' | 'maxShelfPrice' | 'sales';

/** One listing of one row. A row whose code has several listings gives several. */
export interface EvaluatedMatch extends ProductMatch {
  row: RowResult;
  evaluation: Evaluation;
  /** Plain numbers, because comparing big.js values is too slow for 20,000 rows. */
  sortValues: Record<SortKey, number>;
}

export interface ResultView {
  sortKey: SortKey;
  isCandidatesOnly: boolean;
  isAllowedOnly: boolean;
}

const UNKNOWN_SORT_VALUE = Number.MIN_SAFE_INTEGER;

export function isSheetActive({status}: PriceSheet): boolean {
  return status === 'queued' || status === 'running';
}

export function getRowOutcome({error, matches}: RowResult): RowOutcome {
  if (error) {
    return 'unreadable';
  }
  return matches.length > 0 ? 'matched' : 'unmatched';
}

export function evaluateRows(
  rows: RowResult[],
  parameters: UserParameters,
): EvaluatedMatch[] {
  return rows.flatMap(row =>
    row.matches.map(({product, restriction}) => {
      const shelfPrice = toBigOrNull(row.unitCost);
      const evaluation = evaluateListing(product, {shelfPrice}, parameters);
      const {profit, maxShelfPrice} = evaluation;
      const sortValues = {
        profit: profit?.profitPerUnit.toNumber() ?? UNKNOWN_SORT_VALUE,
        roi: profit?.roiPercent?.toNumber() ?? UNKNOWN_SORT_VALUE,
        maxShelfPrice: maxShelfPrice?.toNumber() ?? UNKNOWN_SORT_VALUE,
        sales: product.salesEstimate ?? UNKNOWN_SORT_VALUE,
      };
      return {row, product, restriction, evaluation, sortValues};
    }),
  );
}

/** Filters `matches` and sorts them, highest first and unknown figures last. */
export function applyResultView(
  matches: EvaluatedMatch[],
  {sortKey, isCandidatesOnly, isAllowedOnly}: ResultView,
  hasCostColumn: boolean,
): EvaluatedMatch[] {
  return matches
    .filter(match => !isCandidatesOnly || isCandidate(match, hasCostColumn))
    .filter(match => !isAllowedOnly || match.restriction.status === 'allowed')
    .sort(
      (first, second) => second.sortValues[sortKey] - first.sortValues[sortKey],
    );
}

/** Without costs there is no profit to test, so rapid scan's rule applies. */
function isCandidate(
  {evaluation, restriction}: EvaluatedMatch,
  hasCostColumn: boolean,
): boolean {
  return hasCostColumn
    ? meetsThresholds(evaluation)
    : restriction.status !== 'restricted' &&
        Boolean(evaluation.maxShelfPrice?.gt(0)) &&
        !evaluation.failedThresholds.includes('maxRank');
}
