import {listScanAsins, type PendingPurchase} from '../../models/scans/scan';
import {useAppSelector} from '../../store/hooks';
import {
  selectPendingPurchases,
  selectPendingPurchasesByScan,
  selectPendingScans,
} from '../../store/scans/scans.selectors';

/** Identifies a product by its listing, if that is known, and by its barcodes. */
export interface ProductIdentity {
  asin: string | null;
  gtins: string[];
}

/** Returns the purchases for `listId`, or for any list, that are not yet items. */
export function usePendingPurchases(listId?: string): PendingPurchase[] {
  return useAppSelector(selectPendingPurchases).filter(
    purchase => !listId || purchase.listId === listId,
  );
}

/** Returns the pending purchases whose barcode belongs to the given product. */
export function usePendingPurchasesOf({
  asin,
  gtins,
}: ProductIdentity): PendingPurchase[] {
  const purchasesByScan = useAppSelector(selectPendingPurchasesByScan);
  return useAppSelector(selectPendingScans)
    .filter(
      scan =>
        scan.gtins.some(gtin => gtins.includes(gtin)) ||
        (asin !== null && listScanAsins(scan).includes(asin)),
    )
    .flatMap(scan => purchasesByScan[scan.id] ?? []);
}
