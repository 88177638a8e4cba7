import type Big from 'big.js';

import {calculateFees, coversPrice, type Fees} from '../models/pricing/fees';
import {serializeMoney} from '../models/pricing/money';
import {
  getListingParts,
  type ListingOptions,
} from '../models/product/listingParts';
import {isLoading} from '../models/product/remoteData';
import type {FeeEstimate, FulfillmentChannel} from '../types/api';
import {usePartRequests} from './usePartRequests';

interface FeeOptions {
  /** Null when no further estimate can be requested. */
  asin: string | null;
  sellPrice: Big | null;
  /** The estimate that an item was saved with. */
  knownEstimate: FeeEstimate | null;
  channel: FulfillmentChannel;
}

export interface FeeState {
  estimate: FeeEstimate | null;
  fees: Fees | null;
  /** True until Amazon returns the estimate for this price. */
  isLoading: boolean;
  error: Error | null;
  refetchFees: () => void;
}

/**
 * Returns the fees at `sellPrice`. If an estimate on the phone covers that price,
 * it makes no request. Otherwise the fees are approximate until Amazon answers.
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
  const {productState, queuedParts, error, retry} = usePartRequests(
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
    fees: estimate && sellPrice && calculateFees(estimate, sellPrice),
    isLoading: needsEstimate && isLoading(feeEstimate),
    error,
    refetchFees: retry,
  };
}
