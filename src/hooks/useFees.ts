import {useQuery} from '@tanstack/react-query';
import type Big from 'big.js';

import {calculateFees, coversPrice, type Fees} from '../models/pricing/fees';
import {serializeMoney} from '../models/pricing/money';
import type {FeeEstimate, FeeEstimateResult} from '../types/api';
import {useCatalog} from './useCatalog';
import {useDebouncedValue} from './useDebouncedValue';

const FEE_REQUEST_DEBOUNCE_MS = 400;

interface FeeOptions {
  /** Null when no further estimate can be requested. */
  asin: string | null;
  sellPrice: Big | null;
  knownEstimate: FeeEstimate | null;
}

export interface FeeState {
  estimate: FeeEstimate | null;
  fees: Fees | null;
  /** True while Amazon's figure for this price is awaited. */
  isLoading: boolean;
  error: Error | null;
  refetchFees: () => void;
}

/**
 * Returns the fees at `sellPrice`. Inside the range of an estimate at hand this
 * makes no request. Outside it, the fees are approximate until Amazon answers.
 */
export function useFees({
  asin,
  sellPrice,
  knownEstimate,
}: FeeOptions): FeeState {
  const {queries, queryClient} = useCatalog();
  const fetchedEstimates = queryClient
    .getQueriesData<FeeEstimateResult>({
      queryKey: queries.getFeesKey(asin ?? ''),
      stale: false,
    })
    .map(([, result]) => result?.feeEstimate);
  const exactEstimate = [knownEstimate, ...fetchedEstimates].find(
    estimate => estimate && sellPrice && coversPrice(estimate, sellPrice),
  );

  const isRequestNeeded = asin !== null && sellPrice !== null && !exactEstimate;
  const price = isRequestNeeded ? serializeMoney(sellPrice) : '';
  const isPriceSettled =
    useDebouncedValue(price, FEE_REQUEST_DEBOUNCE_MS) === price;
  const query = useQuery({
    ...queries.getFeesQuery(asin ?? '', price),
    enabled: isRequestNeeded && isPriceSettled,
  });

  const estimate = query.data
    ? query.data.feeEstimate
    : (exactEstimate ?? knownEstimate);
  return {
    estimate,
    fees: estimate && sellPrice && calculateFees(estimate, sellPrice),
    isLoading: isRequestNeeded && query.isPending,
    error: query.error,
    refetchFees: () => {
      void query.refetch();
    },
  };
}
