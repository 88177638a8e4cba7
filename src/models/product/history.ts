import type {Product} from '../../types/api';
import {MARKETPLACES} from '../marketplace';

/** An average over fewer days than this is not shown or compared. */
export const MIN_HISTORY_DAYS = 7;

/** Returns the addresses of a product's price history at Keepa and CamelCamelCamel. */
export function buildHistoryUrls({asin, marketplaceId}: Product) {
  const {keepaDomainId, camelHost} = MARKETPLACES[marketplaceId];
  return {
    keepaUrl: `https://keepa.com/#!product/${keepaDomainId}-${asin}`,
    camelUrl: `https://${camelHost}/product/${asin}`,
  };
}
