import type {ListingData} from '../product/listingData';
import {getKnownValue} from '../product/remoteData';
import {LOW_SALES_RATIO} from '../product/salesRange';

const SALES_PERIOD_DAYS = 30;

/** The user's own units of one product. */
export interface Ownership {
  inStockCount: number;
  inboundCount: number;
  /** Sold in the last 30 days. */
  soldCount: number;
  /** Bought in the last 30 days, and neither exported nor sold. */
  unshippedCount: number;
}

/**
 * Returns how many days the units in stock and inbound last at the user's own
 * rate of sales. Returns null unless the user has both stock and sales.
 */
export function calculateCoverageDays(
  ownership: Ownership | null,
): number | null {
  if (ownership === null || !hasStockAndSales(ownership)) {
    return null;
  }
  const {inStockCount, inboundCount, soldCount} = ownership;
  return Math.floor(
    ((inStockCount + inboundCount) * SALES_PERIOD_DAYS) / soldCount,
  );
}

export function countOwnedUnits(ownership: Ownership | null): number {
  return ownership === null
    ? 0
    : ownership.inStockCount +
        ownership.inboundCount +
        ownership.unshippedCount;
}

/**
 * Returns the N of "Room for about N more": monthly demand less the units that
 * the user owns. Returns null if demand is unknown or variations share the rank.
 */
export function calculateSuggestedQuantity(
  listing: ListingData,
  ownership: Ownership | null,
): number | null {
  const demand = calculateMonthlyDemand(listing, ownership);
  if (demand === null || listing.product.isRankShared) {
    return null;
  }
  return Math.max(0, Math.round(demand) - countOwnedUnits(ownership));
}

function calculateMonthlyDemand(
  listing: ListingData,
  ownership: Ownership | null,
): number | null {
  const marketShare = calculateMarketShare(listing);
  if (ownership === null || ownership.soldCount <= 0) {
    return marketShare;
  }
  // A user who is out of stock could have sold more than `soldCount`.
  return hasStockAndSales(ownership)
    ? ownership.soldCount
    : Math.max(ownership.soldCount, marketShare ?? 0);
}

/** Divides the low end of the sales range among the FBA sellers and the user. */
function calculateMarketShare({
  product,
  history,
  offers,
}: ListingData): number | null {
  const salesEstimate = history?.recentSalesEstimate ?? product.salesEstimate;
  const offerSummary = getKnownValue(offers);
  if (salesEstimate === null || offerSummary === null) {
    return null;
  }
  return (salesEstimate * LOW_SALES_RATIO) / (offerSummary.fbaOfferCount + 1);
}

function hasStockAndSales({inStockCount, soldCount}: Ownership): boolean {
  return inStockCount > 0 && soldCount > 0;
}
