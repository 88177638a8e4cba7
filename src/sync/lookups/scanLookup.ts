import {uniq} from 'es-toolkit';

import {needsBatchLookup} from '../../models/product/listingParts';
import {listScanAsins, type Scan} from '../../models/scans/scan';
import {ApiError} from '../../services/api/apiError';
import {type BatchOptions, listMatches} from '../../services/lookup.service';
import {
  selectDefaultInputs,
  selectProductState,
} from '../../store/products/products.selectors';
import {sendLookupRequest} from '../../store/products/products.thunks';
import {selectPreferences, selectSellerLink} from '../../store/profile.slice';
import {selectScan} from '../../store/scans/scans.selectors';
import {
  directLookupEnded,
  directLookupStarted,
  lookupErrorChanged,
} from '../../store/scans/scans.slice';
import {
  prepareScan,
  recordScan,
  type ScanContext,
} from '../../store/scans/scans.thunks';
import {updateScans} from '../../store/scans/scanStorage.thunks';
import type {AppThunk, RootState} from '../../store/store';
import type {Product} from '../../types/api';

/**
 * Records a scan and finds its listings without waiting for a batch. If that
 * fails, the returned scan has null `asins` and stays in the lookup queue.
 */
export function lookUpCode(
  gtins: string[],
  context?: ScanContext,
): AppThunk<Promise<Scan>> {
  return async (dispatch, getState) => {
    dispatch(directLookupStarted(gtins));
    try {
      const preparedScan = prepareScan(getState(), gtins, context);
      const hasListings = Boolean(preparedScan.asins?.length);
      // The request does not wait for the scan to be stored and rendered.
      const [result, scan] = await Promise.all([
        hasListings ? null : dispatch(requestListings(preparedScan)),
        dispatch(recordScan(gtins, context)),
      ]);
      if (result instanceof ApiError) {
        dispatch(lookupErrorChanged(result));
      } else if (result) {
        dispatch(lookupErrorChanged(null));
        await dispatch(saveListings(scan.id, result));
      }
      return selectScan(getState(), scan.id) ?? scan;
    } finally {
      dispatch(directLookupEnded(gtins));
    }
  };
}

/** Looks up `scans`, which must have equal `getBatchOptions`, in one request. */
export function lookUpBatch(scans: Scan[], options: BatchOptions): AppThunk {
  return async (dispatch, getState) => {
    const codes = uniq(scans.flatMap(listCodes));
    const response = await dispatch(
      sendLookupRequest(api => api.fetchBatch(codes, options)),
    );
    dispatch(lookupErrorChanged(null));
    await dispatch(
      updateScans(
        scans.map(scan => scan.id),
        scan => ({
          ...(isFoundByBarcode(scan) &&
            getMatchChanges(
              getState(),
              scan,
              listMatches(response, scan.gtins),
            )),
          stage: 'checks',
          checkedAt: new Date().toISOString(),
        }),
      ),
    );
  };
}

/** Lists the barcodes or ASINs that a batch sends for `scan`. */
export function listCodes(scan: Scan): string[] {
  return isFoundByBarcode(scan) ? scan.gtins : listScanAsins(scan);
}

export function getBatchOptions(
  state: RootState,
  {inputs, isConditionChosen}: Scan,
): BatchOptions {
  const channel = inputs.fulfillmentChannel;
  return isConditionChosen
    ? {channel, condition: inputs.condition}
    : {channel, bookCondition: selectPreferences(state).bookCondition};
}

/** Returns whether the phone already has everything that a batch would return for `scan`. */
export function hasFreshListings(state: RootState, scan: Scan): boolean {
  const asins = listScanAsins(scan);
  return (
    asins.length > 0 &&
    !asins.some(asin =>
      needsBatchLookup(selectProductState(state, asin), scan.inputs),
    )
  );
}

function isFoundByBarcode({gtins, chosenAsin}: Scan): boolean {
  return gtins.length > 0 && chosenAsin === null;
}

/** Returns the listings that match `scan`, or the error of the request. */
function requestListings(scan: Scan): AppThunk<Promise<Product[] | ApiError>> {
  return async (dispatch, getState) => {
    const options = getBatchOptions(getState(), scan);
    try {
      const response = await dispatch(
        sendLookupRequest(api => api.fetchMatches(scan.gtins, options)),
      );
      return listMatches(response, scan.gtins);
    } catch (error) {
      if (error instanceof ApiError) {
        return error;
      }
      throw error;
    }
  };
}

function saveListings(scanId: string, products: Product[]): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      updateScans([scanId], scan => ({
        ...getMatchChanges(getState(), scan, products),
        // Several listings get their figures from one batch.
        stage: products.length > 1 ? 'lookup' : 'checks',
      })),
    );
}

/** Returns the changes that give `scan` the listings `products`. */
function getMatchChanges(
  state: RootState,
  scan: Scan,
  products: Product[],
): Partial<Scan> {
  const {marketplaceId} = products[0] ?? selectSellerLink(state);
  const inputs = {...scan.inputs};
  if (scan.asins === null && !scan.isConditionChosen) {
    inputs.condition = selectDefaultInputs(
      state,
      products.some(product => product.isBook),
    ).condition;
  }
  // Amounts that were typed before a change of marketplace are in another currency.
  if (marketplaceId !== scan.marketplaceId) {
    Object.assign(inputs, {shelfPrice: null, sellPrice: null, postage: null});
  }
  return {marketplaceId, asins: products.map(product => product.asin), inputs};
}
