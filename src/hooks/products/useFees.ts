import type Big from 'big.js';

import {coversPrice} from '../../models/pricing/fees';
import {serializeMoney} from '../../models/pricing/money';
import {
  getListingParts,
  type ListingOptions,
} from '../../models/product/listingParts';
import {isLoading} from '../../models/product/remoteData';
import type {FeeEstimate, FulfillmentChannel} from '../../types/api';
import {usePartRequests} from './usePartRequests';

interface FeeOptions {
  /** Null when no further estimate can be requested. */
  asin: string | null;
  sellPrice: Big | null;
  /** The estimate that an item was saved with. */
  knownEstimate: FeeEstimate | null;
  channel: FulfillmentChannel;
}

interface FeeState {
  estimate: FeeEstimate | null;
  /** True until Amazon returns the estimate for this price. */
  isLoading: boolean;
}

/**
 * Returns the fee estimate for `sellPrice`. If none on the phone covers that price,
 * it requests one, and meanwhile returns the estimate for another price.
 */
export function useFees({
  asin,
  sellPrice,
  knownEstimate,
  channel,
}: FeeOptions): FeeState {
  const channelEstimate =
    knownEstimate?.fulfillmentChannel === channel ? knownEstimate : null;
  const needsEstimate =
    asin !== null &&
    sellPrice !== null &&
    !(channelEstimate && coversPrice(channelEstimate, sellPrice));
  const options: ListingOptions = {
    // Fees at a given price are the same in every condition.
    condition: 'new',
    fulfillmentChannel: channel,
    sellPrice: needsEstimate ? serializeMoney(sellPrice) : null,
  };
  const {productState, queuedParts} = usePartRequests(
    asin ?? '',
    options,
    needsEstimate ? ['feeEstimate'] : [],
  );
  const {feeEstimate} = getListingParts(productState, options, queuedParts);
  const estimate =
    needsEstimate && feeEstimate.status === 'known'
      ? feeEstimate.value
      : channelEstimate;

  return {
    estimate,
    isLoading: needsEstimate && isLoading(feeEstimate),
  };
}
