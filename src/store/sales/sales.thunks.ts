import {isEqual, keyBy} from 'es-toolkit';

import {SINGLETON_ID} from '../../services/storage/userStorage';
import type {AppThunk} from '../store';
import {salesReplaced, type SavedSales} from './sales.slice';

export function loadStoredSales(): AppThunk {
  return async (dispatch, _getState, {storage}) => {
    const readCollection = await storage.openReader();
    const {[SINGLETON_ID]: overview = null} =
      await readCollection('salesOverview');
    const productsByAsin = await readCollection('productSales');
    dispatch(salesReplaced({overview, productsByAsin}));
  };
}

/** Replaces the saved sales, and writes only the products that changed. */
export function saveSales(sales: SavedSales): AppThunk {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(async () => {
      const savedProducts = getState().sales.productsByAsin;
      const changedProducts = Object.values(sales.productsByAsin).filter(
        product => !isEqual(product, savedProducts[product.asin]),
      );
      await storage.removeValues(
        'productSales',
        Object.keys(savedProducts).filter(
          asin => !(asin in sales.productsByAsin),
        ),
      );
      await storage.writeCollections({
        productSales: keyBy(changedProducts, product => product.asin),
        salesOverview: {[SINGLETON_ID]: sales.overview},
      });
      dispatch(salesReplaced(sales));
    });
}
