import {delay, sortBy, uniqBy} from 'es-toolkit';

import type {ListingOptions} from '../models/product/listingParts';
import {buildProductId} from '../models/product/productRecord';
import type {
  BatchLookupRequest,
  FulfillmentChannel,
  Product,
  ProductDetail,
  Restriction,
  SellerLink,
} from '../types/api';
import {type ApiClient, RATE_LIMIT_RETRY_DELAY_MS} from './api/apiClient';
import {
  buildCatalogUpdate,
  buildDetailUpdate,
  buildRestrictionUpdate,
  createAnswer,
  getDetailOptions,
  type ProductUpdate,
} from './productUpdates';

export const MAX_BATCH_CODES = 20;
const BATCH_TIMEOUT_MS = 60_000;

export type BatchOptions = Omit<BatchLookupRequest, 'codes'>;

export interface LookupResponse {
  updates: ProductUpdate[];
  /** True if the request found that Amazon has revoked the seller's link. */
  hasLinkExpired?: boolean;
}

interface MatchResponse extends LookupResponse {
  matchesByCode: Partial<Record<string, Product[]>>;
}

export type LookupApi = ReturnType<typeof createLookupApi>;

/** Creates the requests whose answers go into the product records of `sellerLink`. */
export function createLookupApi(apiClient: ApiClient, sellerLink: SellerLink) {
  const {marketplaceId} = sellerLink;

  /** Finds the listings of `gtins`. A single match comes with its detail if the server has it ready. */
  async function fetchMatches(
    gtins: string[],
    options: BatchOptions,
  ): Promise<MatchResponse> {
    const results = await Promise.all(
      gtins.map(async gtin => {
        const {products, detail} = await apiClient.get(
          '/products/by-upc/{upc}',
          {
            path: {upc: gtin},
            query: {...options, prefetch: true},
          },
        );
        return {gtin, products, detail};
      }),
    );
    return {
      matchesByCode: Object.fromEntries(
        results.map(({gtin, products}) => [gtin, products]),
      ),
      updates: results.flatMap(({products, detail}) =>
        products.map(product =>
          product.asin === detail?.asin
            ? buildDetailUpdate(sellerLink, detail)
            : buildCatalogUpdate(sellerLink, product),
        ),
      ),
    };
  }

  /** Finds the listings of barcodes or ASINs, with their price, fees and restriction. */
  async function fetchBatch(
    codes: string[],
    options: BatchOptions,
  ): Promise<MatchResponse> {
    const {results} = await apiClient.post('/products/batch', {
      body: {...options, codes},
      timeoutMs: BATCH_TIMEOUT_MS,
    });
    const allMatches = results.flatMap(result => result.matches);
    return {
      matchesByCode: Object.fromEntries(
        results.map(({code, matches}) => [
          code,
          matches.map(match => match.product),
        ]),
      ),
      updates: allMatches.flatMap(({product, restriction}) => [
        buildDetailUpdate(sellerLink, product),
        buildRestrictionUpdate(
          sellerLink,
          product.asin,
          getDetailOptions(product),
          restriction,
        ),
      ]),
      hasLinkExpired: allMatches.some(match =>
        isLinkExpired(match.restriction),
      ),
    };
  }

  /** Fetches the catalog, price, fees and offers, and retries once if a part is rate limited. */
  async function fetchDetail(
    asin: string,
    options: ListingOptions,
  ): Promise<LookupResponse> {
    const sendRequest = () =>
      apiClient.get('/products/{asin}', {
        path: {asin},
        query: {
          condition: options.condition,
          channel: options.fulfillmentChannel,
        },
      });

    let detail = await sendRequest();
    if (hasRateLimitedPart(detail)) {
      await delay(RATE_LIMIT_RETRY_DELAY_MS);
      detail = await sendRequest();
    }
    return {updates: [buildDetailUpdate(sellerLink, detail)]};
  }

  async function fetchFees(
    asin: string,
    channel: FulfillmentChannel,
    price: string,
  ): Promise<LookupResponse> {
    const {feeEstimate} = await apiClient.get('/products/{asin}/fees', {
      path: {asin},
      query: {price, channel},
    });
    const fees = [{...createAnswer(sellerLink, feeEstimate), channel, price}];
    return {
      updates: [
        {productId: buildProductId(marketplaceId, asin), answers: {fees}},
      ],
    };
  }

  async function fetchRestriction(
    asin: string,
    options: ListingOptions,
  ): Promise<LookupResponse> {
    const restriction = await apiClient.get('/products/{asin}/restriction', {
      path: {asin},
      query: {condition: options.condition},
    });
    return {
      updates: [buildRestrictionUpdate(sellerLink, asin, options, restriction)],
      hasLinkExpired: isLinkExpired(restriction),
    };
  }

  async function fetchEligibility(asin: string): Promise<LookupResponse> {
    const eligibility = createAnswer(
      sellerLink,
      await apiClient.get('/products/{asin}/eligibility', {path: {asin}}),
    );
    return {
      updates: [
        {
          productId: buildProductId(marketplaceId, asin),
          answers: {eligibility},
        },
      ],
    };
  }

  return {
    fetchMatches,
    fetchBatch,
    fetchDetail,
    fetchFees,
    fetchRestriction,
    fetchEligibility,
  };
}

/** Lists the listings that match any of `codes`, each once, best rank first. */
export function listMatches(
  {matchesByCode}: MatchResponse,
  codes: string[],
): Product[] {
  const products = codes.flatMap(code => matchesByCode[code] ?? []);
  return sortBy(
    uniqBy(products, product => product.asin),
    [product => product.currentRank ?? Infinity],
  );
}

function isLinkExpired({sellerLinkStatus}: Restriction): boolean {
  return sellerLinkStatus === 'expired';
}

function hasRateLimitedPart({
  priceStatus,
  feeStatus,
  offersStatus,
}: ProductDetail): boolean {
  return [priceStatus, feeStatus, offersStatus].some(
    ({failure}) => failure === 'rate_limited',
  );
}
