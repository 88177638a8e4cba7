import {formatMoney} from '../../../models/pricing/money';
import type {
  Condition,
  Currency,
  EbayListing,
  EbaySummary,
} from '../../../types/api';
import {formatCount, formatNumber} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';

const COUNT_WORDS = new Map([
  [2, 'Two'],
  [3, 'Three'],
  [4, 'Four'],
  [5, 'Five'],
]);

export function describeSearch(
  condition: Condition,
  summary: EbaySummary | undefined,
): string {
  return joinDetails([
    summary && formatCount(summary.listingCount, 'active listing'),
    // eBay's filter has one value for all used grades.
    condition === 'new' ? 'New condition' : 'Used, any grade',
  ]);
}

/** Says which listings the low, median and high price are based on. */
export function describeCoverage({
  listingCount,
  sampledListingCount,
}: Pick<EbaySummary, 'listingCount' | 'sampledListingCount'>): string {
  if (sampledListingCount === 0) {
    return 'No listing gives its shipping cost, so there are no totals.';
  }
  if (sampledListingCount >= listingCount) {
    return 'Prices include shipping.';
  }
  return `Prices with shipping, from ${formatNumber(sampledListingCount)} of ${formatCount(listingCount, 'listing')}.`;
}

export function formatCheapestTitle(listingCount: number): string {
  const countWord = COUNT_WORDS.get(listingCount);
  return countWord ? `${countWord} cheapest` : 'Cheapest';
}

/** A plus sign marks a total that lacks its shipping cost. */
export function formatTotalPrice(
  {totalPrice, shippingCost}: EbayListing,
  currency: Currency,
): string {
  return `${formatMoney(totalPrice, currency)}${shippingCost === null ? '+' : ''}`;
}

export function describeListing(
  listing: EbayListing,
  currency: Currency,
): string {
  const {soldQuantity} = listing;
  return joinDetails([
    describeShipping(listing, currency),
    soldQuantity !== null && `${formatNumber(soldQuantity)} sold`,
  ]);
}

function describeShipping(
  {itemPrice, shippingCost}: EbayListing,
  currency: Currency,
): string {
  if (shippingCost === null) {
    return 'Shipping unknown';
  }
  if (Number(shippingCost) === 0) {
    return 'Free shipping';
  }
  return `${formatMoney(itemPrice, currency)} + ${formatMoney(shippingCost, currency)} shipping`;
}
