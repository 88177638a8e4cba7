import {useEffect} from 'react';

import {usePlatform} from '../../context/platform.context';
import {serializeMoney} from '../../models/pricing/money';
import {useAppDispatch} from '../../store/hooks';
import {saveScan} from '../../store/scanHistory.thunks';
import type {Condition} from '../../types/api';
import type {ProfitCalculator} from './useProfitCalculator';

/** Keeps the product and what was typed for it in the scan history. */
export function useScanRecording(
  {product, figures}: ProfitCalculator,
  condition: Condition,
): void {
  const {crashReporter} = usePlatform();
  const dispatch = useAppDispatch();
  const {unitsPerListing} = figures;
  const shelfPrice = figures.shelfPrice && serializeMoney(figures.shelfPrice);

  useEffect(() => {
    dispatch(
      saveScan({products: [product], condition, shelfPrice, unitsPerListing}),
    ).catch(crashReporter.reportError);
  }, [
    dispatch,
    crashReporter,
    product,
    condition,
    shelfPrice,
    unitsPerListing,
  ]);
}
