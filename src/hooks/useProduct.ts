import {listRequestableParts, PART_NAMES} from '../models/product/listingParts';
import type {ScanInputs} from '../models/scans/scan';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {requestParts} from '../store/products/listingRequests.thunks';
import {selectProductVerdict} from '../store/products/verdicts.selectors';
import {useCurrentTime} from './useCurrentTime';
import {usePartRequests} from './usePartRequests';
import {useShowError} from './useShowError';

/**
 * Requests the stale parts of `asin`, and returns its verdict at `inputs`, which
 * holds its parts and figures. The verdict is null until the catalog data is known.
 */
export function useProduct(asin: string, inputs: ScanInputs) {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const asOf = useCurrentTime();
  const {queuedParts, error, retry} = usePartRequests(asin, inputs, PART_NAMES);
  const verdict = useAppSelector(state =>
    selectProductVerdict(state, asin, inputs, {asOf, queuedParts}),
  );

  /** Requests every part again, fresh ones included. */
  function checkAgain(): void {
    dispatch(
      requestParts(asin, inputs, listRequestableParts, {bypassCache: true}),
    ).catch(showError);
  }

  return {verdict, error, retry, checkAgain};
}
