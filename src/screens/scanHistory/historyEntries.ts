import {groupBy} from 'es-toolkit';

import {parseBarcode} from '../../models/barcode/barcode';
import {
  compareVerdicts,
  isWorthBuying,
  type Verdict,
} from '../../models/verdict/verdict';
import type {ScanResult} from '../../store/products/verdicts.selectors';
import {toCalendarDate} from '../../utils/calendarDate';
import {matchesQuery} from '../../utils/text';

export type VerdictFilter = 'all' | Exclude<Verdict['status'], 'checking'>;

/** The scans of one trip, or those of one day that belong to no trip. */
export interface ScanGroup {
  type: 'group';
  id: string;
  tripId: string | null;
  date: string;
  results: ScanResult[];
}

type HistoryEntry = ScanGroup | {type: 'scan'; id: string; result: ScanResult};

/** Keeps the scans of one verdict. "buy" includes an unlinked user's "Good numbers". */
export function filterByVerdict(
  results: ScanResult[],
  filter: VerdictFilter,
): ScanResult[] {
  if (filter === 'all') {
    return results;
  }
  return results.filter(
    ({verdict}) =>
      verdict && filter === (isWorthBuying(verdict) ? 'buy' : verdict.status),
  );
}

/** Keeps the scans whose title, brand or ASIN matches `query`, or whose barcode is any form of it. */
export function filterByQuery(
  results: ScanResult[],
  query: string,
): ScanResult[] {
  const queryGtins = parseBarcode(query);
  return results.filter(({scan, matches}) => {
    const products = matches.map(match => match.listing.product);
    const gtins = [...scan.gtins, ...products.flatMap(product => product.upc)];
    const texts = products.flatMap(({title, brand, asin}) => [
      title,
      brand,
      asin,
    ]);
    return (
      queryGtins.some(gtin => gtins.includes(gtin)) ||
      matchesQuery(query, [...texts, ...gtins])
    );
  });
}

/** Lists each group followed by its scans. `results` must be newest first. */
export function listHistoryEntries(
  results: ScanResult[],
  isBestFirst: boolean,
): HistoryEntry[] {
  const resultsByGroupId = groupBy(
    results,
    result => result.scan.tripId ?? getScanDate(result),
  );
  return Object.entries(resultsByGroupId).flatMap(
    ([id, groupResults]): HistoryEntry[] => {
      const [newestResult] = groupResults;
      if (!newestResult) {
        return [];
      }
      const sortedResults = isBestFirst
        ? [...groupResults].sort(compareResults)
        : groupResults;
      return [
        {
          type: 'group',
          id,
          tripId: newestResult.scan.tripId,
          date: getScanDate(newestResult),
          results: groupResults,
        },
        ...sortedResults.map(result => ({
          type: 'scan' as const,
          id: result.scan.id,
          result,
        })),
      ];
    },
  );
}

function getScanDate({scan}: ScanResult): string {
  return toCalendarDate(new Date(scan.createdAt));
}

/** Orders the best verdict first, and scans with no verdict last. */
function compareResults(first: ScanResult, second: ScanResult): number {
  if (first.verdict && second.verdict) {
    return compareVerdicts(first.verdict, second.verdict);
  }
  return Number(first.verdict === null) - Number(second.verdict === null);
}
