import {useMemo} from 'react';

import {useProduct} from '../../../hooks/products/useProduct';
import type {ScanInputs} from '../../../models/scans/scan';

/**
 * Requests and judges `asin` in another condition or on another channel, without
 * changing the screen's inputs. Another condition takes its own price from Amazon.
 */
export function useAlternativeVerdict(
  asin: string,
  inputs: ScanInputs,
  {
    condition = inputs.condition,
    fulfillmentChannel = inputs.fulfillmentChannel,
  }: Partial<Pick<ScanInputs, 'condition' | 'fulfillmentChannel'>>,
) {
  const alternativeInputs = useMemo(() => {
    const sellPrice = condition === inputs.condition ? inputs.sellPrice : null;
    return {...inputs, condition, fulfillmentChannel, sellPrice};
  }, [inputs, condition, fulfillmentChannel]);
  return useProduct(asin, alternativeInputs).verdict;
}
