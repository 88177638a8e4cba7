import {getDefaultCondition} from '../models/product/condition';
import {buildScanId, getOnlyMatch, type ScanRecord} from '../models/scans/scan';
import {selectPreferences, selectSellerLink} from './profile.slice';
import {selectAllScans} from './scans.selectors';
import {scansRemoved, scansSaved} from './scans.slice';
import type {AppThunk} from './store';

export const MAX_SCAN_HISTORY_LENGTH = 500;

type ScanFields = Pick<ScanRecord, 'products'> &
  Partial<Omit<ScanRecord, 'id' | 'marketplaceId'>>;

/** Adds a scan, or changes the given `fields` of that product's earlier scan. */
export function saveScan(fields: ScanFields): AppThunk {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(async () => {
      const state = getState();
      // The marketplace can change while a lookup is in flight.
      const {marketplaceId} = fields.products[0] ?? selectSellerLink(state);
      const {bookCondition} = selectPreferences(state);
      const product = getOnlyMatch(fields.products);
      const id = buildScanId(
        marketplaceId,
        product?.asin ?? fields.gtin ?? null,
      );
      const scan: ScanRecord = {
        id,
        marketplaceId,
        gtin: null,
        scannedAt: new Date().toISOString(),
        condition: getDefaultCondition(product, bookCondition),
        shelfPrice: null,
        unitsPerListing: null,
        ...state.scans.history[id],
        ...fields,
      };
      await storage.writeValues('scanHistory', {[id]: scan});
      dispatch(scansSaved([scan]));

      const evictedIds = selectAllScans(getState())
        .slice(MAX_SCAN_HISTORY_LENGTH)
        .map(evictedScan => evictedScan.id);
      await storage.removeValues('scanHistory', evictedIds);
      dispatch(scansRemoved(evictedIds));
    });
}
