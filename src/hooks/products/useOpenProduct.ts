import {useAppDispatch} from '../../store/hooks';
import {addProducts} from '../../store/products/products.thunks';
import type {Product} from '../../types/api';
import type {ProductDetailParams} from '../../types/navigation';
import {useRootNavigation} from '../useRootNavigation';

/**
 * Returns a function that opens Product Detail for a product that may not be in
 * the store, such as a price sheet row's, so that its catalog data shows at once.
 */
export function useOpenProduct() {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();

  return function openProduct(
    product: Product,
    params?: Omit<ProductDetailParams, 'asin'>,
  ): void {
    dispatch(addProducts([product]));
    navigation.navigate('ProductDetail', {asin: product.asin, ...params});
  };
}
