import {chunk, delay} from 'es-toolkit';

import {
  listStaleParts,
  needsBatchLookup,
} from '../../models/product/listingParts';
import type {ScanInputs} from '../../models/scans/scan';
import {compareVerdicts} from '../../models/verdict/verdict';
import {MAX_BATCH_CODES} from '../../services/lookup.service';
import {selectPreferences} from '../profile.slice';
import type {AppThunk} from '../store';
import {
  OFFERS_REQUEST_INTERVAL_MS,
  requestParts,
} from './listingRequests.thunks';
import {selectInputs, selectProductState} from './products.selectors';
import {sendLookupRequest} from './products.thunks';
import {selectCheckCandidate} from './verdicts.selectors';

/** Fetches the price, fees and restriction of those of `asins` that lack fresh ones. */
export function loadListFigures(
  asins: string[],
  overrides: Partial<ScanInputs>,
): AppThunk {
  return async (dispatch, getState) => {
    const state = getState();
    const staleAsins = asins.filter(asin =>
      needsBatchLookup(
        selectProductState(state, asin),
        selectInputs(state, asin, overrides),
      ),
    );
    const options = {
      channel: overrides.fulfillmentChannel,
      condition: overrides.condition,
      bookCondition: selectPreferences(state).bookCondition,
      // A product that was only listed stays out of the server's daily rank job.
      track: false,
    };
    for (const codes of chunk(staleAsins, MAX_BATCH_CODES)) {
      await dispatch(sendLookupRequest(api => api.fetchBatch(codes, options)));
    }
  };
}

/**
 * Requests the offers and eligibility of those of `asins` that could be worth
 * buying, most promising first and at Amazon's rate limit, until `signal` aborts.
 */
export function checkListedProducts(
  asins: string[],
  overrides: Partial<ScanInputs>,
  signal: AbortSignal,
): AppThunk {
  return async (dispatch, getState) => {
    const state = getState();
    const candidates = asins
      .flatMap(
        asin =>
          selectCheckCandidate(
            state,
            asin,
            selectInputs(state, asin, overrides),
          ) ?? [],
      )
      .sort((first, second) => compareVerdicts(first.verdict, second.verdict));
    let rateLimitDelay = Promise.resolve();
    for (const {asin, inputs} of candidates) {
      await rateLimitDelay;
      if (signal.aborted) {
        return;
      }
      rateLimitDelay = delay(OFFERS_REQUEST_INTERVAL_MS);
      await dispatch(requestParts(asin, inputs, listStaleParts));
    }
  };
}
