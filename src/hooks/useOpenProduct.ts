import {getDefaultCondition} from '../models/product/condition';
import {useAppSelector} from '../store/hooks';
import {selectPreferences} from '../store/profile.slice';
import type {Product} from '../types/api';
import {useCatalog} from './useCatalog';
import {useRootNavigation} from './useRootNavigation';

/** Returns a function that opens Product Detail in the product's default condition. */
export function useOpenProduct(): (product: Product) => void {
  const navigation = useRootNavigation();
  const {queries, queryClient} = useCatalog();
  const {bookCondition} = useAppSelector(selectPreferences);

  return function openProduct(catalogProduct) {
    const {asin} = catalogProduct;
    const condition = getDefaultCondition(catalogProduct, bookCondition);
    // The slowest request then runs while the screen renders, not after.
    void queryClient.prefetchQuery(queries.getDetailQuery(asin, condition));
    navigation.navigate('ProductDetail', {asin, catalogProduct, condition});
  };
}
