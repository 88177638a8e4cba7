// Converts the product routes' responses into changes of the phone's product records.
import {omit} from 'es-toolkit';

import {
  parseProductDetail,
  parseRestriction,
} from '../models/product/listingData';
import {
  getRequestKey,
  type ListingOptions,
  type PartName,
} from '../models/product/listingParts';
import {
  type Answer,
  buildProductId,
  type ProductRecord,
} from '../models/product/productRecord';
import type {
  FetchFailure,
  MarketplaceId,
  Product,
  ProductDetail,
  Restriction,
  SellerLink,
} from '../types/api';
import {ApiError} from './api/apiError';

/** The fields that `ProductDetail` adds to `Product`. */
const DETAIL_FIELDS = [
  'condition',
  'channel',
  'price',
  'priceSource',
  'priceCondition',
  'offerCount',
  'feeEstimate',
  'offerSummary',
  'history',
  'priceStatus',
  'feeStatus',
  'offersStatus',
] as const;

export type PartRequest =
  {status: 'loading'} | {status: 'failed'; error: ApiError};

/** By `getRequestKey`. A request that has succeeded is undefined. */
export type PartRequests = Partial<Record<string, PartRequest>>;

/** New answers for one product, and the requests whose state has changed. */
export interface ProductUpdate {
  productId: string;
  answers?: ProductRecord;
  requests?: PartRequests;
}

export function createAnswer<Value>(
  {sellerId}: SellerLink,
  value: Value,
  fetchedAt = new Date().toISOString(),
): Answer<Value> {
  return {value, fetchedAt, receivedAtMs: Date.now(), sellerId};
}

/** Throws if `product` is from another marketplace, to which another phone may have switched. */
export function assertMarketplace(
  product: Product,
  marketplaceId: MarketplaceId,
): void {
  if (product.marketplaceId !== marketplaceId) {
    throw new ApiError('marketplace_changed', null);
  }
}

export function buildCatalogUpdate(
  sellerLink: SellerLink,
  product: Product,
): ProductUpdate {
  assertMarketplace(product, sellerLink.marketplaceId);
  return {
    productId: buildProductId(product.marketplaceId, product.asin),
    answers: {catalog: createAnswer(sellerLink, product, product.fetchedAt)},
  };
}

/**
 * Converts `detail` to an answer for each known part, and a failed request for
 * each failed one.
 */
export function buildDetailUpdate(
  sellerLink: SellerLink,
  detail: ProductDetail,
): ProductUpdate {
  const {condition, channel} = detail;
  const {history, price, feeEstimate, offers} = parseProductDetail(detail);
  const {productId, answers = {}} = buildCatalogUpdate(
    sellerLink,
    omit(detail, DETAIL_FIELDS),
  );

  answers.history = history ?? undefined;
  if (price.status === 'known') {
    answers.prices = {
      [condition]: createAnswer(sellerLink, price.value, price.fetchedAt),
    };
  }
  if (offers.status === 'known') {
    answers.offers = {
      [condition]: createAnswer(sellerLink, offers.value, offers.fetchedAt),
    };
  }
  if (feeEstimate.status === 'known' && detail.price !== null) {
    const answer = createAnswer(
      sellerLink,
      feeEstimate.value,
      feeEstimate.fetchedAt,
    );
    answers.fees = [{...answer, channel, price: detail.price}];
  }

  const options = getDetailOptions(detail);
  const statuses = [
    ['price', detail.priceStatus],
    ['feeEstimate', detail.feeStatus],
    ['offers', detail.offersStatus],
  ] as const;
  const requests: PartRequests = {};
  for (const [partName, {fetchedAt, failure}] of statuses) {
    if (fetchedAt !== null || failure !== null) {
      Object.assign(requests, buildRequest(partName, options, failure));
    }
  }
  return {productId, answers, requests};
}

export function buildRestrictionUpdate(
  sellerLink: SellerLink,
  asin: string,
  options: ListingOptions,
  restriction: Restriction,
): ProductUpdate {
  const answer = createAnswer(sellerLink, restriction, restriction.checkedAt);
  // The server's last known answer can be of any age, so it is stored as already stale.
  if (
    restriction.failure !== null ||
    restriction.sellerLinkStatus === 'expired'
  ) {
    answer.receivedAtMs = 0;
  }
  const isKnown = parseRestriction(restriction).status === 'known';
  return {
    productId: buildProductId(sellerLink.marketplaceId, asin),
    answers: isKnown
      ? {restrictions: {[options.condition]: answer}}
      : undefined,
    requests: buildRequest('restriction', options, restriction.failure),
  };
}

/** Returns the options that `detail` was requested with. */
export function getDetailOptions({
  condition,
  channel,
}: ProductDetail): ListingOptions {
  return {condition, fulfillmentChannel: channel, sellPrice: null};
}

function buildRequest(
  partName: PartName,
  options: ListingOptions,
  failure: FetchFailure | null,
): PartRequests {
  const key = getRequestKey(partName, options);
  if (failure === null) {
    return {[key]: undefined};
  }
  // The user reads "Busy" for both a timeout and a rate limit.
  const code = failure === 'timeout' ? 'rate_limited' : failure;
  return {[key]: {status: 'failed', error: new ApiError(code, null)}};
}
