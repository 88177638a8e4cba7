import type {
  Condition,
  FbaEligibility,
  FeeEstimate,
  FetchStatus,
  OfferSummary,
  PriceSource,
  Product,
  ProductDetail,
  Restriction,
} from '../../types/api';
import type {RemoteData} from './remoteData';

export interface ListingPrice {
  amount: string;
  source: PriceSource | null;
  /** The grade that `amount` belongs to. Null for a used price of no stated grade. */
  condition: Condition | null;
  offerCount: number | null;
}

/** What Amazon has answered for one ASIN, condition and fulfillment channel. */
export interface ListingData {
  product: Product;
  /** Null until the price has been requested. */
  history: ProductDetail['history'] | null;
  /** A known null means that there are no offers. */
  price: RemoteData<ListingPrice | null>;
  /** At the typed sell price, or else at `price`. A known null means that Amazon gives none. */
  feeEstimate: RemoteData<FeeEstimate | null>;
  offers: RemoteData<OfferSummary>;
  /** Stays known after the seller link expires. */
  restriction: RemoteData<Restriction>;
  eligibility: RemoteData<FbaEligibility>;
}

/** Converts a value and its `FetchStatus`, as the API sends them. */
export function toRemoteData<Value>(
  value: Value,
  {fetchedAt, failure}: FetchStatus,
): RemoteData<Value> {
  if (fetchedAt === null) {
    return {status: failure ? 'failed' : 'notRequested'};
  }
  const refreshStatus = failure ? 'failed' : 'idle';
  return {status: 'known', value, fetchedAt, refreshStatus};
}

/** Like `toRemoteData`, for a part whose value is null only when it is unknown. */
export function toRequiredData<Value>(
  value: Value | null,
  fetchStatus: FetchStatus,
): RemoteData<Value> {
  if (value === null) {
    return {status: fetchStatus.failure ? 'failed' : 'notRequested'};
  }
  return toRemoteData(value, fetchStatus);
}

/** Splits `detail` into the parts of `ListingData` that it holds. */
export function parseProductDetail(
  detail: ProductDetail,
): Omit<ListingData, 'restriction' | 'eligibility'> {
  const price =
    detail.price === null
      ? null
      : {
          amount: detail.price,
          source: detail.priceSource,
          condition: detail.priceCondition,
          offerCount: detail.offerCount,
        };
  return {
    product: detail,
    history: detail.history,
    price: toRemoteData(price, detail.priceStatus),
    feeEstimate: toRemoteData(detail.feeEstimate, detail.feeStatus),
    offers: toRequiredData(detail.offerSummary, detail.offersStatus),
  };
}

/** Converts `restriction`, whose status "unknown" is not an answer. */
export function parseRestriction(
  restriction: Restriction,
): RemoteData<Restriction> {
  const {status, checkedAt, failure} = restriction;
  return toRequiredData(status === 'unknown' ? null : restriction, {
    fetchedAt: checkedAt,
    failure,
  });
}
