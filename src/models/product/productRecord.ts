import {uniqBy} from 'es-toolkit';

import type {
  Condition,
  FbaEligibility,
  FeeEstimate,
  FulfillmentChannel,
  MarketplaceId,
  OfferSummary,
  Product,
  ProductDetail,
  Restriction,
} from '../../types/api';
import type {PurchaseInputs} from '../pricing/purchaseInputs';
import type {ListingPrice} from './listingData';

const MAX_FEE_ANSWERS = 8;

/** One value that Amazon returned. A failure is never stored as an answer. */
export interface Answer<Value> {
  value: Value;
  /** When Amazon returned `value`, by the server's clock. */
  fetchedAt: string;
  /** When the phone received `value`, by the phone's clock. */
  receivedAtMs: number;
  /** The seller that was linked, since fees and restrictions depend on it. */
  sellerId: string | null;
}

/** The fee estimate that was requested for `channel` at `price`. */
export interface FeeAnswer extends Answer<FeeEstimate | null> {
  channel: FulfillmentChannel;
  price: string;
}

type AnswersByCondition<Value> = Partial<Record<Condition, Answer<Value>>>;

/** The phone's only copy of what Amazon has answered about one product. */
export interface ProductRecord {
  catalog?: Answer<Product>;
  history?: ProductDetail['history'];
  eligibility?: Answer<FbaEligibility>;
  prices?: AnswersByCondition<ListingPrice | null>;
  offers?: AnswersByCondition<OfferSummary>;
  restrictions?: AnswersByCondition<Restriction>;
  /** Newest first. */
  fees?: FeeAnswer[];
}

/** The user's inputs that belong to a product and not to one scan. */
export type ProductInputs = Pick<
  PurchaseInputs,
  'weightLb' | 'unitsPerListing'
>;

/** Returns the key of a product's record. An ASIN has one in each marketplace. */
export function buildProductId(
  marketplaceId: MarketplaceId,
  asin: string,
): string {
  return `${marketplaceId}:${asin}`;
}

/** Returns `record` with the answers in `changes`, keeping all its other answers. */
export function mergeProductRecord(
  record: ProductRecord,
  changes: ProductRecord,
): ProductRecord {
  const fees = [...(changes.fees ?? []), ...(record.fees ?? [])];
  return {
    ...record,
    ...changes,
    prices: {...record.prices, ...changes.prices},
    offers: {...record.offers, ...changes.offers},
    restrictions: {...record.restrictions, ...changes.restrictions},
    fees: uniqBy(fees, ({channel, price}) => `${channel}:${price}`).slice(
      0,
      MAX_FEE_ANSWERS,
    ),
  };
}
