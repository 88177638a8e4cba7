import {
  getListingParts,
  type ListingOptions,
} from '../../models/product/listingParts';
import {getKnownValue, isLoading} from '../../models/product/remoteData';
import type {Condition} from '../../types/api';
import {usePartRequests} from './usePartRequests';

/** Returns the last known restriction of `asin`, and requests it if the account is linked. */
export function useRestriction(asin: string, condition: Condition) {
  const options: ListingOptions = {
    condition,
    fulfillmentChannel: 'amazon',
    sellPrice: null,
  };
  const {productState, error, retry} = usePartRequests(asin, options, [
    'restriction',
  ]);
  const {restriction} = getListingParts(productState, options);

  return {
    restriction: getKnownValue(restriction) ?? undefined,
    isChecking: isLoading(restriction),
    error,
    retryCheck: retry,
  };
}
