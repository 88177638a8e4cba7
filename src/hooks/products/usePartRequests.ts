import {focusManager, onlineManager} from '@tanstack/react-query';
import {intersection} from 'es-toolkit';
import {useEffectEvent, useLayoutEffect} from 'react';

import {
  getRequestKey,
  getSellPrice,
  type ListingOptions,
  listPartsToRecheck,
  NO_PARTS,
  type PartName,
} from '../../models/product/listingParts';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {requestParts} from '../../store/products/listingRequests.thunks';
import {selectProductState} from '../../store/products/products.selectors';
import {useDebouncedValue} from '../useDebouncedValue';
import {useShowError} from '../useShowError';

const FEE_REQUEST_DEBOUNCE_MS = 400;
const FEE_PARTS = ['feeEstimate'] as const;

/**
 * Requests the parts in `partNames` that `listPartsToRecheck` returns. It runs
 * on mount, on reconnection, on return to the foreground, and when `options` or
 * the seller link change.
 */
export function usePartRequests(
  asin: string,
  options: ListingOptions,
  partNames: readonly PartName[],
) {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const productState = useAppSelector(state => selectProductState(state, asin));
  const {record, requests, sellerLink} = productState;
  const {condition, fulfillmentChannel} = options;
  const sellPrice = useDebouncedValue(
    options.sellPrice,
    FEE_REQUEST_DEBOUNCE_MS,
  );
  const feePrice = getSellPrice(record, {...options, sellPrice});

  function recheckParts(requestedParts: readonly PartName[]): void {
    dispatch(
      requestParts(asin, options, state =>
        intersection(listPartsToRecheck(state, options), requestedParts),
      ),
    ).catch(showError);
  }

  const recheckAll = useEffectEvent(() => recheckParts(partNames));
  const recheckFees = useEffectEvent(() =>
    recheckParts(intersection(partNames, FEE_PARTS)),
  );

  // Layout effects mark the parts as loading before the first frame is drawn.
  useLayoutEffect(() => {
    recheckAll();
    const unsubscribers = [onlineManager, focusManager].map(manager =>
      manager.subscribe(isActive => {
        if (isActive) {
          recheckAll();
        }
      }),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [asin, condition, fulfillmentChannel, sellerLink]);
  useLayoutEffect(() => recheckFees(), [feePrice]);

  const failedRequest = partNames
    .map(partName => requests[getRequestKey(partName, options)])
    .find(request => request?.status === 'failed');

  return {
    productState,
    /** Holds `feeEstimate` while its request for a typed sell price is debounced. */
    queuedParts: sellPrice === options.sellPrice ? NO_PARTS : FEE_PARTS,
    error: failedRequest?.error ?? null,
    retry: () => recheckParts(partNames),
  };
}
