import dayjs from 'dayjs';

import type {
  EbayListing,
  EbaySummary,
  RankHistory,
  RankSnapshot,
} from '../types/api';
import {createFactory} from './createFactory';
import {TEST_ASIN} from './factories';

export const buildRankHistory = createFactory<RankHistory>(() => ({
  asin: TEST_ASIN,
  currency: 'USD',
  startDate: '2026-10-11',
  endDate: '2027-01-08',
  dayCount: 0,
  spanDays: 0,
  averageRank: null,
  minRank: null,
  maxRank: null,
  priceDayCount: 0,
  averagePrice: null,
  minPrice: null,
  maxPrice: null,
  snapshots: [],
}));

/**
 * Builds a history with one entry of `days` a day, ending on 2027-01-08. A null
 * entry is a day with no snapshot.
 */
export function buildDailyHistory(
  days: (Partial<RankSnapshot> | null)[],
  overrides: Partial<RankHistory> = {},
): RankHistory {
  const firstDay = dayjs('2027-01-08').subtract(days.length - 1, 'day');
  const snapshots = days.flatMap((day, index) => {
    const date = firstDay.add(index, 'day').format('YYYY-MM-DD');
    return day ? [{date, rank: 18_420, price: '25.00', ...day}] : [];
  });
  return buildRankHistory({
    snapshots,
    dayCount: snapshots.length,
    priceDayCount: snapshots.filter(({price}) => price !== null).length,
    spanDays: days.length,
    ...overrides,
  });
}

/** Builds a history with the same snapshot on each of the last `dayCount` days. */
export function buildFlatHistory(
  dayCount: number,
  overrides?: Partial<RankHistory>,
): RankHistory {
  return buildDailyHistory(
    Array.from({length: dayCount}, () => ({})),
    overrides,
  );
}

export const buildEbayListing = createFactory<EbayListing>(() => ({
  id: 'v1|1|0',
  title: 'Tiles 60 pc, sealed',
  imageUrl: null,
  url: 'https://www.ebay.com/itm/1',
  itemPrice: '19.50',
  shippingCost: '0.00',
  totalPrice: '19.50',
  soldQuantity: null,
}));

export const buildEbaySummary = createFactory<EbaySummary>(() => ({
  matchType: 'barcode',
  currency: 'USD',
  listingCount: 34,
  sampledListingCount: 34,
  lowPrice: '19.50',
  medianPrice: '26.99',
  highPrice: '44.00',
  cheapestListings: [buildEbayListing()],
  soldListingsUrl: 'https://www.ebay.com/sch/i.html?LH_Sold=1',
}));
