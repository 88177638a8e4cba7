import {compact} from 'es-toolkit';

import type {PartName} from '../product/listingParts';
import {isOutdated} from '../product/remoteData';
import type {DataProblem, VerdictFacts, VerdictReason} from './reason';

/** Returns one reason that lists every needed part with `problem`, or null if none has it. */
export function getDataReason(
  facts: VerdictFacts,
  problem: DataProblem,
): VerdictReason | null {
  const parts = listNeededParts(facts).filter(
    part => getDataProblem(facts, part) === problem,
  );
  return parts.length > 0 ? {code: problem, parts} : null;
}

/** Returns whether a known value that the verdict used is about to be replaced. */
export function isRefreshingData(facts: VerdictFacts): boolean {
  return listNeededParts(facts)
    .map(part => facts.listing[part])
    .some(data => data.status === 'known' && data.refreshStatus === 'loading');
}

function listNeededParts({
  inputs,
  evaluation,
  sellerLinkStatus,
}: VerdictFacts): PartName[] {
  return compact([
    inputs.sellPrice === null && 'price',
    evaluation.sellPrice !== null && 'feeEstimate',
    'offers',
    sellerLinkStatus === 'linked' && 'restriction',
    inputs.fulfillmentChannel === 'amazon' && 'eligibility',
  ] as const);
}

/** Returns why `part` cannot be relied on, or null if it can. */
export function getDataProblem(
  {listing, evaluation, asOf}: VerdictFacts,
  part: PartName,
): DataProblem | null {
  const data = listing[part];
  if (data.status !== 'known') {
    return data.status === 'notRequested' ? 'notChecked' : data.status;
  }
  if (data.refreshStatus !== 'idle') {
    return data.refreshStatus;
  }
  // An estimate for another price range only approximates the fees.
  if (part === 'feeEstimate' && evaluation.fees?.isExact === false) {
    return 'notChecked';
  }
  return isOutdated(data, asOf) ? 'outdated' : null;
}
