// Every figure and verdict of a stored product comes from `selectProductVerdict`.
import {weakMapMemoize} from '@reduxjs/toolkit';
import dayjs from 'dayjs';

import {
  getListingParts,
  listStaleParts,
  NO_PARTS,
  PART_NAMES,
  type PartName,
  type ProductState,
} from '../../models/product/listingParts';
import type {ProductInputs} from '../../models/product/productRecord';
import {
  listScanAsins,
  type Scan,
  type ScanInputs,
} from '../../models/scans/scan';
import type {Ownership} from '../../models/verdict/ownership';
import {
  combineVerdicts,
  evaluateVerdict,
  shouldRequestChecks,
  type Verdict,
} from '../../models/verdict/verdict';
import type {UserParameters} from '../../types/api';
import {selectParameters} from '../records.selectors';
import {selectOwnership} from '../sales/sales.selectors';
import {
  selectLookupError,
  selectScan,
  selectScans,
} from '../scans/scans.selectors';
import type {RootState} from '../store';
import {selectProductInputs, selectProductState} from './products.selectors';

export interface ScanResult {
  scan: Scan;
  /** The verdict of the chosen listing, or else of every match. */
  matches: Verdict[];
  /** Null while the code is pending, and when it has no listing. */
  verdict: Verdict | null;
  /** True once no request that is queued or in flight can change the verdict. */
  isFinal: boolean;
}

/** A product that could be worth buying, whose offers or FBA eligibility are stale. */
export interface CheckCandidate {
  asin: string;
  inputs: ScanInputs;
  verdict: Verdict;
}

interface VerdictOptions {
  /** The ISO timestamp as of which the age of the figures is judged. */
  asOf: string;
  /** The parts that are about to be requested if stale. Pass a constant array. */
  queuedParts: readonly PartName[];
}

/**
 * Evaluates `asin` at `inputs`, or returns null if its catalog data is unknown.
 * The result keeps its identity until one of its sources changes.
 */
export function selectProductVerdict(
  state: RootState,
  asin: string,
  inputs: ScanInputs,
  {asOf, queuedParts}: VerdictOptions,
): Verdict | null {
  return evaluateProduct(
    selectProductState(state, asin),
    inputs,
    selectProductInputs(state, asin),
    selectParameters(state),
    selectOwnership(state, asin),
    asOf,
    queuedParts,
  );
}

/** Evaluates `scan`, by default as of its lookup. The result is memoized. */
export function selectScanResult(
  state: RootState,
  scan: Scan,
  asOf = scan.checkedAt,
): ScanResult {
  const isQueued = scan.stage !== 'done' && selectLookupError(state) === null;
  const queuedParts = isQueued ? PART_NAMES : NO_PARTS;
  const matches = listScanAsins(scan).flatMap(
    asin =>
      selectProductVerdict(state, asin, scan.inputs, {asOf, queuedParts}) ?? [],
  );
  return buildScanResult(scan, isQueued, ...matches);
}

/** Evaluates the whole history. The array is new on each call: compare it with `shallowEqual`. */
export function selectScanResults(state: RootState): ScanResult[] {
  return selectScans(state).map(scan => selectScanResult(state, scan));
}

/** Like `selectScanResults`, for those of `scanIds` that still exist. */
export function selectScanResultsByIds(
  state: RootState,
  scanIds: string[],
): ScanResult[] {
  return scanIds
    .flatMap(scanId => selectScan(state, scanId) ?? [])
    .map(scan => selectScanResult(state, scan));
}

/** Returns null unless `asin` has stale parts and could be worth buying at `inputs`. */
export function selectCheckCandidate(
  state: RootState,
  asin: string,
  inputs: ScanInputs,
): CheckCandidate | null {
  if (listStaleParts(selectProductState(state, asin), inputs).length === 0) {
    return null;
  }
  // Whole minutes let repeated calls share a memoized result.
  const asOf = dayjs().startOf('minute').toISOString();
  const verdict = selectProductVerdict(state, asin, inputs, {
    asOf,
    queuedParts: NO_PARTS,
  });
  return verdict && shouldRequestChecks(verdict)
    ? {asin, inputs, verdict}
    : null;
}

const evaluateProduct = weakMapMemoize(
  (
    productState: ProductState,
    scanInputs: ScanInputs,
    productInputs: Partial<ProductInputs> | undefined,
    parameters: UserParameters,
    ownership: Ownership | null,
    asOf: string,
    queuedParts: readonly PartName[],
  ): Verdict | null => {
    const {record, sellerLink} = productState;
    if (!record.catalog) {
      return null;
    }
    const listing = {
      product: record.catalog.value,
      history: record.history ?? null,
      ...getListingParts(productState, scanInputs, queuedParts),
    };
    const inputs = {
      ...scanInputs,
      weightLb: null,
      unitsPerListing: null,
      ...productInputs,
    };
    return evaluateVerdict(listing, inputs, {
      parameters,
      sellerLinkStatus: sellerLink.status,
      ownership,
      asOf: new Date(asOf),
    });
  },
);

const buildScanResult = weakMapMemoize(
  (scan: Scan, isQueued: boolean, ...matches: Verdict[]): ScanResult => {
    const verdict = combineVerdicts(matches);
    if (verdict === null) {
      return {scan, matches, verdict, isFinal: scan.stage !== 'lookup'};
    }
    const isLookupQueued = isQueued && scan.stage === 'lookup';
    return {
      scan,
      matches,
      verdict,
      isFinal: verdict.isFinal && !isLookupQueued,
    };
  },
);
