import type {Condition, MarketplaceId, Product} from '../../types/api';
import {isToday} from '../../utils/calendarDate';
import type {Purchase} from '../buyLists/buyItem';
import type {WriteStamp} from '../sync/outbox';

/** A scanned code that waits for its lookup, or for the user to pick a listing. */
export interface PendingLookup {
  /** The first of `gtins`, so that one label is one lookup. */
  id: string;
  gtins: string[];
  scannedAt: string;
  purchase: PendingPurchase | null;
  /** Set when the lookup has run and its purchase needs the user's choice. */
  matches: Product[] | null;
}

export interface PendingPurchase extends Purchase {
  /** The future item's id. A repeat after a crash then creates no duplicate. */
  id: string;
  /** The stamp of its creation. A repeat then overwrites no later edit. */
  stamp: WriteStamp;
}

/** An entry of the scan history. */
export interface ScanRecord {
  id: string;
  marketplaceId: MarketplaceId;
  /** Null for a product that was opened without its barcode. */
  gtin: string | null;
  products: Product[];
  scannedAt: string;
  condition: Condition;
  shelfPrice: string | null;
  unitsPerListing: number | null;
}

/** A cost typed on an earlier day was probably another shop's price. */
export function getTodaysShelfPrice(
  scan: ScanRecord | undefined,
): string | null {
  return scan && isToday(scan.scannedAt) ? scan.shelfPrice : null;
}

export function getOnlyMatch(products: Product[]): Product | undefined {
  return products.length === 1 ? products[0] : undefined;
}

/** `identifier` is the ASIN of a single match, and otherwise the GTIN. */
export function buildScanId(
  marketplaceId: MarketplaceId,
  identifier: string | null,
): string {
  return `${marketplaceId}:${identifier}`;
}

/** Returns null when `gtins` is empty, which is an unreadable code. */
export function createLookup(gtins: string[]): PendingLookup | null {
  const [id] = gtins;
  if (id === undefined) {
    return null;
  }
  const scannedAt = new Date().toISOString();
  return {id, gtins, scannedAt, purchase: null, matches: null};
}
