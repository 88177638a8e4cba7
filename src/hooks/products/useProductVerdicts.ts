import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {shallowEqual} from 'react-redux';

import {NO_PARTS, PART_NAMES} from '../../models/product/listingParts';
import type {ScanInputs} from '../../models/scans/scan';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  checkListedProducts,
  loadListFigures,
} from '../../store/products/productList.thunks';
import {selectInputs} from '../../store/products/products.selectors';
import {selectProductVerdict} from '../../store/products/verdicts.selectors';
import {selectSellerLink} from '../../store/profile.slice';
import {useCurrentTime} from '../useCurrentTime';

const NO_OVERRIDES: Partial<ScanInputs> = {};

/**
 * Returns the figures and verdict of each of `asins` whose catalog data is known.
 * While its screen is focused, it requests their figures in batches and then
 * checks the promising ones.
 */
export function useProductVerdicts(asins: string[], overrides = NO_OVERRIDES) {
  const dispatch = useAppDispatch();
  const asOf = useCurrentTime();
  const sellerLink = useAppSelector(selectSellerLink);
  // The answers go to the store. The query only tracks, repeats and aborts the task.
  const task = useQuery({
    queryKey: ['productVerdicts', sellerLink, asins, overrides],
    queryFn: async ({signal}) => {
      await dispatch(loadListFigures(asins, overrides));
      await dispatch(checkListedProducts(asins, overrides, signal));
      return null;
    },
    subscribed: useIsFocused(),
    staleTime: 0,
  });
  const queuedParts = task.isFetching ? PART_NAMES : NO_PARTS;
  const verdicts = useAppSelector(
    state =>
      asins.flatMap(
        asin =>
          selectProductVerdict(
            state,
            asin,
            selectInputs(state, asin, overrides),
            {asOf, queuedParts},
          ) ?? [],
      ),
    shallowEqual,
  );

  return {
    verdicts,
    isLoading: task.isFetching,
    error: task.error,
    retry: () => {
      void task.refetch();
    },
  };
}
