import {omit} from 'es-toolkit';

import {
  type Answer,
  buildProductId,
  type ProductRecord,
} from '../../../models/product/productRecord';
import type {
  Condition,
  FbaEligibility,
  MarketplaceId,
  Product,
  ProductDetail,
  Restriction,
} from '../../../types/api';
import type {MigrationStep} from './migrationStep';

export type ProductV1 = Omit<
  Product,
  'isBook' | 'storageRates' | 'placementFee' | 'variation'
>;

const DETAIL_FIELDS = [
  'condition',
  'price',
  'priceSource',
  'feeEstimate',
  'offerSummary',
] as const;

type ProductDetailV1 = ProductV1 &
  Pick<ProductDetail, (typeof DETAIL_FIELDS)[number]>;

interface CachedQueryV1<Key extends unknown[], Data> {
  queryKey: [root: string, marketplaceId: MarketplaceId, kind: string, ...Key];
  data: Data;
  updatedAtMs: number;
}

/** Moves the product answers of the version 1 query cache into product records. */
export const migrateCachedQuery: MigrationStep = ({id, json}) => {
  const query = JSON.parse(json);
  const [, , kind] = query.queryKey;
  switch (kind) {
    case 'detail':
      return {products: convertDetail(query.data)};
    case 'restriction':
      return {products: convertRestriction(query)};
    case 'eligibility':
      return {products: convertEligibility(query)};
    case 'matches':
      // Dropped, because the migrated scans already list these matches.
      return {};
    default:
      return {queryCache: {[id]: query}};
  }
};

/** Returns the records of the products that a version 1 value embedded. */
export function convertProducts(
  products: ProductV1[],
): Record<string, ProductRecord> {
  return Object.fromEntries(
    products.map(product => [
      buildProductId(product.marketplaceId, product.asin),
      {catalog: convertCatalog(product)},
    ]),
  );
}

/** Creates an answer that is already stale, so that its next use requests the new fields. */
function createStaleAnswer<Value>(
  value: Value,
  fetchedAt: string,
): Answer<Value> {
  return {value, fetchedAt, receivedAtMs: 0, sellerId: null};
}

function convertCatalog(
  product: ProductV1 & Partial<ProductDetailV1>,
): Answer<Product> {
  const newFields = {
    isBook: product.category === 'Books',
    storageRates: null,
    placementFee: null,
    variation: null,
  };
  return createStaleAnswer(
    {...omit(product, DETAIL_FIELDS), ...newFields},
    product.fetchedAt,
  );
}

/** Converts the non-null values of `detail` to answers. In version 1, null could also mean a failure. */
function convertDetail(detail: ProductDetailV1): Record<string, ProductRecord> {
  const {condition, price, priceSource, feeEstimate, offerSummary, fetchedAt} =
    detail;
  const record: ProductRecord = {catalog: convertCatalog(detail)};
  if (price !== null && priceSource !== null) {
    const listingPrice = {
      amount: price,
      source: priceSource,
      condition: condition === 'new' ? condition : null,
      offerCount: offerSummary?.offerCount ?? null,
    };
    record.prices = {[condition]: createStaleAnswer(listingPrice, fetchedAt)};
  }
  if (feeEstimate !== null) {
    const answer = createStaleAnswer(
      {...feeEstimate, fulfillmentChannel: 'amazon' as const},
      fetchedAt,
    );
    record.fees = [{...answer, channel: 'amazon', price: feeEstimate.price}];
  }
  if (offerSummary !== null) {
    record.offers = {[condition]: createStaleAnswer(offerSummary, fetchedAt)};
  }
  return {[buildProductId(detail.marketplaceId, detail.asin)]: record};
}

function convertRestriction({
  queryKey: [, marketplaceId, , {sellerId}, asin, condition],
  data,
}: CachedQueryV1<
  [{sellerId: string | null}, string, Condition],
  Omit<Restriction, 'failure'>
>): Record<string, ProductRecord> {
  if (data.status === 'unknown') {
    return {};
  }
  const answer = {
    ...createStaleAnswer({...data, failure: null}, data.checkedAt),
    sellerId,
  };
  return {
    [buildProductId(marketplaceId, asin)]: {
      restrictions: {[condition]: answer},
    },
  };
}

function convertEligibility({
  queryKey: [, marketplaceId, , asin],
  data,
  updatedAtMs,
}: CachedQueryV1<[string], FbaEligibility>): Record<string, ProductRecord> {
  const eligibility = createStaleAnswer(
    data,
    new Date(updatedAtMs).toISOString(),
  );
  return {[buildProductId(marketplaceId, asin)]: {eligibility}};
}
