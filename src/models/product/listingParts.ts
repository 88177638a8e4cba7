import Big from 'big.js';
import {intersection} from 'es-toolkit';

import type {SellerLink} from '../../types/api';
import {coversPrice} from '../pricing/fees';
import type {PurchaseInputs} from '../pricing/purchaseInputs';
import type {ListingData} from './listingData';
import type {Answer, FeeAnswer, ProductRecord} from './productRecord';
import type {RefreshStatus, RemoteData} from './remoteData';

/** An answer older than this is requested again when it is needed. */
const MAX_ANSWER_AGE_MS = 60 * 60 * 1000;

/** The parts of `ListingData` that load and fail independently. */
export const PART_NAMES = [
  'price',
  'feeEstimate',
  'offers',
  'restriction',
  'eligibility',
] as const;

export type PartName = (typeof PART_NAMES)[number];

export const NO_PARTS: readonly PartName[] = [];

/** The inputs that decide which of a product's answers apply. */
export type ListingOptions = Pick<
  PurchaseInputs,
  'condition' | 'fulfillmentChannel' | 'sellPrice'
>;

/** Everything that the parts of one product are read from. */
export interface ProductState {
  record: ProductRecord;
  /** The requests that are in flight or have failed, by `getRequestKey`. */
  requests: Partial<
    Record<string, {status: 'loading' | 'failed'; error?: {code: string}}>
  >;
  sellerLink: SellerLink;
}

/** Returns the key that identifies a request for `partName` within one product. */
export function getRequestKey(
  partName: PartName,
  {condition, fulfillmentChannel, sellPrice}: ListingOptions,
): string {
  switch (partName) {
    case 'eligibility':
      return partName;
    case 'feeEstimate':
      return `${partName}:${fulfillmentChannel}:${sellPrice ?? condition}`;
    default:
      return `${partName}:${condition}`;
  }
}

/** Returns the typed sell price, or else Amazon's price, or null if neither is known. */
export function getSellPrice(
  record: ProductRecord,
  {sellPrice, condition}: ListingOptions,
): string | null {
  return sellPrice ?? record.prices?.[condition]?.value?.amount ?? null;
}

/** Returns the newest fee answer that is exact at the sell price. */
function findExactFeeAnswer(
  record: ProductRecord,
  options: ListingOptions,
): FeeAnswer | undefined {
  const sellPrice = getSellPrice(record, options);
  if (sellPrice === null) {
    return undefined;
  }
  const amount = new Big(sellPrice);
  return record.fees?.find(
    ({channel, price, value}) =>
      channel === options.fulfillmentChannel &&
      (amount.eq(price) || (value !== null && coversPrice(value, amount))),
  );
}

/** Lists the parts that Amazon can be asked for, given the link and the channel. */
function listRequestableParts(
  {record, sellerLink}: ProductState,
  options: ListingOptions,
): PartName[] {
  const hasNoOffers = record.prices?.[options.condition]?.value === null;
  const isRequestable = {
    price: true,
    offers: true,
    feeEstimate: options.sellPrice !== null || !hasNoOffers,
    restriction: sellerLink.status === 'linked',
    eligibility: options.fulfillmentChannel === 'amazon',
  };
  return PART_NAMES.filter(partName => isRequestable[partName]);
}

/** Lists the requestable parts that are missing, failed, old or another seller's. */
export function listStaleParts(
  state: ProductState,
  options: ListingOptions,
): PartName[] {
  const answers = getAnswers(state, options);
  return listRequestableParts(state, options).filter(partName => {
    const answer = answers[partName];
    return (
      answer === undefined ||
      answer.sellerId !== state.sellerLink.sellerId ||
      // The absolute value also covers a clock that was set back.
      Math.abs(Date.now() - answer.receivedAtMs) >= MAX_ANSWER_AGE_MS ||
      state.requests[getRequestKey(partName, options)]?.status === 'failed'
    );
  });
}

/** Lists the requestable parts that have no answer and no request. */
export function listUnrequestedParts(
  state: ProductState,
  options: ListingOptions,
): PartName[] {
  const answers = getAnswers(state, options);
  return listRequestableParts(state, options).filter(
    partName =>
      !answers[partName] && !state.requests[getRequestKey(partName, options)],
  );
}

/**
 * Lists the parts to request when the user scans or opens a product: the stale
 * ones, and a restriction that is not "allowed", since approval can come at any time.
 */
export function listPartsToRecheck(
  state: ProductState,
  options: ListingOptions,
): PartName[] {
  const staleParts = listStaleParts(state, options);
  const isAllowed =
    getAnswers(state, options).restriction?.value.status === 'allowed';
  return listRequestableParts(state, options).filter(
    partName =>
      staleParts.includes(partName) ||
      (partName === 'restriction' && !isAllowed),
  );
}

/** Returns whether a batch lookup would request a part of `listPartsToRecheck`. */
export function needsBatchLookup(
  state: ProductState,
  options: ListingOptions,
): boolean {
  return listPartsToRecheck(state, options).some(
    partName => partName !== 'offers' && partName !== 'eligibility',
  );
}

/**
 * Returns the state of each part. A stale part in `queuedParts` counts as
 * loading, because the caller is about to request it.
 */
export function getListingParts(
  state: ProductState,
  options: ListingOptions,
  queuedParts = NO_PARTS,
): Pick<ListingData, PartName> {
  const answers = getAnswers(state, options);
  const loadingParts = intersection(
    listStaleParts(state, options),
    queuedParts,
  );
  // An estimate for another price gives approximate fees until the exact one arrives.
  const approximateFeeAnswer = state.record.fees?.find(
    ({channel, value}) =>
      channel === options.fulfillmentChannel && value !== null,
  );

  function getRefreshStatus(partName: PartName): RefreshStatus {
    if (loadingParts.includes(partName)) {
      return 'loading';
    }
    const request = state.requests[getRequestKey(partName, options)];
    // Offline, a saved answer is judged by its age alone.
    if (request?.error?.code === 'offline' && answers[partName]) {
      return 'idle';
    }
    return request?.status ?? 'idle';
  }

  function getPart<Value>(
    partName: PartName,
    answer: Answer<Value> | undefined,
  ): RemoteData<Value> {
    const status = getRefreshStatus(partName);
    if (answer === undefined) {
      return {status: status === 'idle' ? 'notRequested' : status};
    }
    const {value, fetchedAt} = answer;
    return {status: 'known', value, fetchedAt, refreshStatus: status};
  }

  return {
    price: getPart('price', answers.price),
    feeEstimate: getPart(
      'feeEstimate',
      answers.feeEstimate ?? approximateFeeAnswer,
    ),
    offers: getPart('offers', answers.offers),
    restriction: getPart('restriction', answers.restriction),
    eligibility: getPart('eligibility', answers.eligibility),
  };
}

function getAnswers(
  {record, sellerLink}: ProductState,
  options: ListingOptions,
) {
  const {condition} = options;
  const restriction = record.restrictions?.[condition];
  return {
    price: record.prices?.[condition],
    feeEstimate: findExactFeeAnswer(record, options),
    offers: record.offers?.[condition],
    // An expired link keeps its `sellerId`, and so its last known restriction.
    restriction:
      restriction?.sellerId === sellerLink.sellerId ? restriction : undefined,
    eligibility: record.eligibility,
  };
}
