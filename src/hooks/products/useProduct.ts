import {PART_NAMES} from '../../models/product/listingParts';
import type {ScanInputs} from '../../models/scans/scan';
import {useAppSelector} from '../../store/hooks';
import {selectProductVerdict} from '../../store/products/verdicts.selectors';
import {useCurrentTime} from '../useCurrentTime';
import {usePartRequests} from './usePartRequests';

/**
 * Requests the stale parts of `asin`, and returns its verdict at `inputs`, which
 * holds its parts and figures. The verdict is null until the catalog data is known.
 */
export function useProduct(asin: string, inputs: ScanInputs) {
  const asOf = useCurrentTime();
  const {queuedParts, error, retry} = usePartRequests(asin, inputs, PART_NAMES);
  const verdict = useAppSelector(state =>
    selectProductVerdict(state, asin, inputs, {asOf, queuedParts}),
  );

  return {verdict, error, retry};
}
