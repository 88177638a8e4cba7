import type Big from 'big.js';

import {evaluatePurchase} from '../pricing/evaluation';
import type {PurchaseInputs} from '../pricing/purchaseInputs';
import type {ListingData} from '../product/listingData';
import {isLoading} from '../product/remoteData';
import {listCheckReasons} from './checkReasons';
import {getDataReason, isRefreshingData} from './dataReasons';
import {calculateSuggestedQuantity} from './ownership';
import type {VerdictContext, VerdictFacts, VerdictReason} from './reason';
import {listMissedTargetReasons, listUnsellableReasons} from './skipReasons';

export type VerdictStatus = 'buy' | 'check' | 'checking' | 'skip';

/** The answer to "do I buy this?", with the facts that it was based on. */
export interface Verdict extends VerdictFacts {
  status: VerdictStatus;
  /** Every reason for `status`, most important first. Empty for "buy". */
  reasons: VerdictReason[];
  /** False while a request in flight could change `status`. */
  isFinal: boolean;
  /** The N of "Room for about N more". */
  suggestedQuantity: number | null;
}

/** Judges one listing. Every screen and export that shows a verdict calls this. */
export function evaluateVerdict(
  listing: ListingData,
  inputs: PurchaseInputs,
  context: VerdictContext,
): Verdict {
  const evaluation = evaluatePurchase(listing, inputs, context);
  const facts = {...context, listing, inputs, evaluation};
  const {status, reasons} = determineStatus(facts);
  return {
    ...facts,
    status,
    reasons,
    isFinal: status !== 'checking' && !isRefreshingData(facts),
    suggestedQuantity: calculateSuggestedQuantity(listing, context.ownership),
  };
}

/** Returns the first status that has a reason, or "buy" if none has. */
function determineStatus(
  facts: VerdictFacts,
): Pick<Verdict, 'status' | 'reasons'> {
  const unsellableReasons = listUnsellableReasons(facts);
  if (unsellableReasons.length > 0) {
    return {status: 'skip', reasons: unsellableReasons};
  }
  const missedTargetReasons = listMissedTargetReasons(facts);
  if (missedTargetReasons.length > 0) {
    return {status: 'skip', reasons: missedTargetReasons};
  }
  const loadingReason = getDataReason(facts, 'loading');
  if (loadingReason) {
    return {status: 'checking', reasons: [loadingReason]};
  }
  const reasons = listCheckReasons(facts);
  return {status: reasons.length > 0 ? 'check' : 'buy', reasons};
}

/**
 * Judges a barcode from the verdicts of its listings, with the figures of the
 * best one. It is Skip only if all are. Returns null if `verdicts` is empty.
 */
export function combineVerdicts(verdicts: Verdict[]): Verdict | null {
  const [bestVerdict] = [...verdicts].sort(compareVerdicts);
  if (bestVerdict === undefined) {
    return null;
  }
  if (verdicts.length === 1 || bestVerdict.status === 'checking') {
    return bestVerdict;
  }
  if (bestVerdict.status === 'skip') {
    return {...bestVerdict, isFinal: verdicts.every(({isFinal}) => isFinal)};
  }
  return requireListingChoice(bestVerdict, verdicts.length);
}

/** Returns Check for one of several listings of a barcode, unless it is a Skip. */
export function requireListingChoice(
  verdict: Verdict,
  listingCount: number,
): Verdict {
  if (listingCount === 1 || verdict.status === 'skip') {
    return verdict;
  }
  return {
    ...verdict,
    status: 'check',
    reasons: [{code: 'multipleListings', listingCount}, ...verdict.reasons],
  };
}

/** Returns whether `verdict` is the red Skip of a product that cannot be sold. */
export function isUnsellable({reasons}: Verdict): boolean {
  return reasons.some(
    ({code}) => code === 'restricted' || code === 'fbaIneligible',
  );
}

/** Returns true for Buy, and for a Check whose only reason is the unlinked account. */
export function isWorthBuying({reasons}: Verdict): boolean {
  return reasons.every(({code}) => code === 'unlinked');
}

/** Returns "Pay up to", or null if it is unknown or no price would avoid a Skip. */
export function getRecommendedMaxPrice(verdict: Verdict): Big | null {
  const {maxShelfPrice, failedThresholds} = verdict.evaluation;
  const isSkipAtAnyPrice =
    isUnsellable(verdict) ||
    failedThresholds.includes('maxRank') ||
    maxShelfPrice?.eq(0);
  return isSkipAtAnyPrice ? null : maxShelfPrice;
}

/**
 * Returns whether to request the offers and FBA eligibility, which have low
 * rate limits. It is false until the price and fees have ruled out a Skip.
 * FBA's refusal does not count as one here, because only a new request lifts it.
 */
export function shouldRequestChecks(verdict: Verdict): boolean {
  const isRestricted = verdict.reasons.some(({code}) => code === 'restricted');
  const missesTarget = listMissedTargetReasons(verdict).length > 0;
  return !isRestricted && !missesTarget && !isLoadingFigures(verdict);
}

/** Returns whether a request for the price or the fees is in flight. */
export function isLoadingFigures({listing}: Verdict): boolean {
  return isLoading(listing.price) || isLoading(listing.feeEstimate);
}

/** Orders verdicts best first: by status, then by profit, then by "Pay up to". */
export function compareVerdicts(first: Verdict, second: Verdict): number {
  return (
    getSortIndex(first) - getSortIndex(second) ||
    compareDescending(
      first.evaluation.profit?.profitPerUnit ?? null,
      second.evaluation.profit?.profitPerUnit ?? null,
    ) ||
    compareDescending(
      first.evaluation.maxShelfPrice,
      second.evaluation.maxShelfPrice,
    )
  );
}

const SORT_ORDER = ['buy', 'check', 'checking', 'skip', 'unsellable'];

function getSortIndex(verdict: Verdict): number {
  if (isWorthBuying(verdict)) {
    return SORT_ORDER.indexOf('buy');
  }
  return SORT_ORDER.indexOf(
    isUnsellable(verdict) ? 'unsellable' : verdict.status,
  );
}

/** Orders amounts highest first, and unknown ones last. */
function compareDescending(first: Big | null, second: Big | null): number {
  if (first === null || second === null) {
    return Number(first === null) - Number(second === null);
  }
  return second.cmp(first);
}
