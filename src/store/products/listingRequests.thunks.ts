import {intersection} from 'es-toolkit';

import {
  getRequestKey,
  getSellPrice,
  type ListingOptions,
  type PartName,
  type ProductState,
} from '../../models/product/listingParts';
import {ApiError} from '../../services/api/apiError';
import type {LookupApi, LookupResponse} from '../../services/lookup.service';
import type {PartRequest} from '../../services/productUpdates';
import type {AppThunk} from '../store';
import {selectProductId, selectProductState} from './products.selectors';
import {productsUpdated} from './products.slice';
import {sendLookupRequest} from './products.thunks';

/** Amazon allows one offers request in this time. */
export const OFFERS_REQUEST_INTERVAL_MS = 2000;

/** One HTTP request, and the parts that it answers. */
interface PlannedRequest {
  partNames: PartName[];
  sendRequest: (api: LookupApi) => Promise<LookupResponse>;
}

/**
 * Requests the parts of `asin` that `listParts` names, except those already in
 * flight. A failure marks its parts as failed, and is in the returned array.
 */
export function requestParts(
  asin: string,
  options: ListingOptions,
  listParts: (state: ProductState, options: ListingOptions) => PartName[],
): AppThunk<Promise<ApiError[]>> {
  return async (dispatch, getState) => {
    const state = selectProductState(getState(), asin);
    const partNames = listParts(state, options).filter(
      partName =>
        state.requests[getRequestKey(partName, options)]?.status !== 'loading',
    );
    const requests = planPricingRequests(asin, options, state, partNames);
    if (partNames.includes('restriction')) {
      requests.push({
        partNames: ['restriction'],
        sendRequest: api => api.fetchRestriction(asin, options),
      });
    }
    if (partNames.includes('eligibility')) {
      requests.push({
        partNames: ['eligibility'],
        sendRequest: api => api.fetchEligibility(asin),
      });
    }
    const errors = await Promise.all(
      requests.map(request => dispatch(trackRequest(asin, options, request))),
    );
    return errors.filter(error => error !== null);
  };
}

/** Plans the requests for the price, offers and fees. The detail route has the fees only at Amazon's price. */
function planPricingRequests(
  asin: string,
  options: ListingOptions,
  {record}: ProductState,
  partNames: PartName[],
): PlannedRequest[] {
  const requests: PlannedRequest[] = [];
  const detailParts = intersection<PartName>(partNames, ['price', 'offers']);
  const sellPrice = getSellPrice(record, options);

  if (partNames.includes('feeEstimate')) {
    if (detailParts.length > 0 && options.sellPrice === null) {
      detailParts.push('feeEstimate');
    } else if (sellPrice !== null) {
      requests.push({
        partNames: ['feeEstimate'],
        sendRequest: api =>
          api.fetchFees(asin, options.fulfillmentChannel, sellPrice),
      });
    }
  }
  if (detailParts.length > 0) {
    requests.push({
      partNames: detailParts,
      sendRequest: api => api.fetchDetail(asin, options),
    });
  }
  return requests;
}

/** Sends a request, and keeps the loading or failed state of its parts in the store. */
function trackRequest(
  asin: string,
  options: ListingOptions,
  {partNames, sendRequest}: PlannedRequest,
): AppThunk<Promise<ApiError | null>> {
  return async (dispatch, getState) => {
    const productId = selectProductId(getState(), asin);
    const requestKeys = partNames.map(partName =>
      getRequestKey(partName, options),
    );

    function setRequests(
      keys: string[],
      request: PartRequest | undefined,
    ): void {
      const requests = Object.fromEntries(keys.map(key => [key, request]));
      dispatch(productsUpdated([{productId, requests}]));
    }

    setRequests(requestKeys, {status: 'loading'});
    try {
      await dispatch(sendLookupRequest(sendRequest));
      return null;
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      setRequests(requestKeys, {status: 'failed', error});
      return error;
    } finally {
      const requests = getState().products.requests[productId];
      setRequests(
        requestKeys.filter(key => requests?.[key]?.status === 'loading'),
        undefined,
      );
    }
  };
}
