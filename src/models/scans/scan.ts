import type {MarketplaceId} from '../../types/api';
import {isToday} from '../../utils/calendarDate';
import {formatGtin} from '../barcode/barcode';
import type {Purchase} from '../buyLists/buyItem';
import type {PurchaseInputs} from '../pricing/purchaseInputs';
import {buildProductId, type ProductInputs} from '../product/productRecord';
import type {WriteStamp} from '../sync/outbox';

/** The user's inputs that belong to one scan. They are always stored together. */
export type ScanInputs = Omit<PurchaseInputs, keyof ProductInputs> & {
  quantity: number;
};

/**
 * What the background queues still have to do for a scan. `lookup` finds its
 * listings with their price, fees and restriction. `checks` requests the offers
 * and the FBA eligibility if the product could be worth buying.
 */
export type ScanStage = 'lookup' | 'checks' | 'done';

/** One code or product, on one day and one trip. */
export interface Scan {
  id: string;
  marketplaceId: MarketplaceId;
  tripId: string | null;
  /** Counts from 1 within its day and trip. Null for a scan migrated from storage v1. */
  sequenceNumber: number | null;
  /** The readings of the code. Empty for a product that was opened without one. */
  gtins: string[];
  /** The matching listings, best rank first. Null until the code is looked up. */
  asins: string[] | null;
  /** The listing that the user chose when none or several matched. */
  chosenAsin: string | null;
  inputs: ScanInputs;
  /** False while the condition is the default, which depends on whether the lookup finds a book. */
  isConditionChosen: boolean;
  stage: ScanStage;
  /** When the code was first scanned. */
  createdAt: string;
  /** When the code was last scanned. */
  scannedAt: string;
  /** When its figures were last requested. History judges their age as of this time. */
  checkedAt: string;
}

/** A purchase that becomes an item once the listing of its scan is known. */
export interface PendingPurchase extends Purchase {
  /** The future item's id, so that a conversion repeated after a crash creates no duplicate. */
  id: string;
  scanId: string;
  /** The stamp of its last edit, so that a repeated conversion overwrites no later edit. */
  stamp: WriteStamp;
  /** True if it is New only by default. The default for books then applies if the listing is one. */
  isConditionAssumed?: boolean;
}

/** Returns the chosen or only listing of `scan`, or null if it has no such listing. */
export function getScanAsin({chosenAsin, asins}: Scan): string | null {
  const [firstAsin = null, ...otherAsins] = asins ?? [];
  return chosenAsin ?? (otherAsins.length === 0 ? firstAsin : null);
}

/** Returns the scanned code as its label shows it, or the ASIN of a product that was opened without one. */
export function formatScanCode(scan: Scan): string {
  const [gtin] = scan.gtins;
  return gtin === undefined ? (getScanAsin(scan) ?? '') : formatGtin(gtin);
}

/** Returns the listings that `scan` is judged by: the chosen one, or else every match. */
export function listScanAsins({chosenAsin, asins}: Scan): string[] {
  return chosenAsin === null ? (asins ?? []) : [chosenAsin];
}

/** Lists the ids of all product records that `scan` refers to. */
export function listProductIds({
  marketplaceId,
  asins,
  chosenAsin,
}: Scan): string[] {
  return [...(asins ?? []), chosenAsin]
    .filter(asin => asin !== null)
    .map(asin => buildProductId(marketplaceId, asin));
}

/** Returns whether `scan` is from today and the trip `tripId`, so that a rescan continues it. */
export function isCurrentScan(scan: Scan, tripId: string | null): boolean {
  return scan.tripId === tripId && isToday(scan.createdAt);
}
