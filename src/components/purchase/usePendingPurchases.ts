import type {PendingPurchase} from '../../models/scans/scan';
import {useAppSelector} from '../../store/hooks';
import {selectPendingLookups} from '../../store/scans.selectors';

/** Identifies a product by its listing, if that is known, and by its barcodes. */
export interface ProductIdentity {
  asin: string | null;
  gtins: string[];
}

/** Returns the purchases for `listId`, or for any list, that are not yet items. */
export function usePendingPurchases(listId?: string): PendingPurchase[] {
  return useAppSelector(selectPendingLookups)
    .flatMap(lookup => lookup.purchase ?? [])
    .filter(purchase => !listId || purchase.listId === listId);
}

/** Returns the pending purchases whose barcode belongs to the given product. */
export function usePendingPurchasesOf({
  asin,
  gtins,
}: ProductIdentity): PendingPurchase[] {
  return useAppSelector(selectPendingLookups)
    .filter(
      lookup =>
        lookup.gtins.some(gtin => gtins.includes(gtin)) ||
        lookup.matches?.some(match => match.asin === asin),
    )
    .flatMap(lookup => lookup.purchase ?? []);
}
