import {useState} from 'react';

import {useShowError} from '../../../hooks/useShowError';
import {useScanContext} from '../../../hooks/useTrip';
import type {ScanInputs} from '../../../models/scans/scan';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectInputs} from '../../../store/products/products.selectors';
import {
  selectScan,
  selectTodaysScan,
} from '../../../store/scans/scans.selectors';
import {
  recordProductScan,
  updateScanInputs,
} from '../../../store/scans/scans.thunks';
import type {ProductDetailParams} from '../../../types/navigation';

/**
 * Holds the inputs of Product Detail. They start from the first of: the route's
 * `inputs`, its scan, today's scan of the product, and the trip. Nothing is stored
 * until the user changes one, and inputs that came from the route are never stored.
 */
export function useScanInputs({
  asin,
  scanId,
  inputs: routeInputs,
}: ProductDetailParams) {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const {tripId, inputs: tripInputs} = useScanContext();
  const storedScan = useAppSelector(state =>
    scanId ? selectScan(state, scanId) : selectTodaysScan(state, asin, tripId),
  );
  const [enteredInputs, setEnteredInputs] = useState(
    routeInputs ?? storedScan?.inputs ?? tripInputs,
  );
  const inputs = useAppSelector(state =>
    selectInputs(state, asin, enteredInputs),
  );

  async function saveChanges(changes: Partial<ScanInputs>): Promise<void> {
    const scan =
      storedScan ?? (await dispatch(recordProductScan(asin, {tripId, inputs})));
    await dispatch(updateScanInputs(scan.id, changes));
  }

  function changeInputs(changes: Partial<ScanInputs>): void {
    setEnteredInputs(previousInputs => ({...previousInputs, ...changes}));
    if (!routeInputs) {
      saveChanges(changes).catch(showError);
    }
  }

  return {inputs, changeInputs};
}
