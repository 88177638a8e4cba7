import {difference, omit, orderBy, pick} from 'es-toolkit';

import type {
  ProductInputs,
  ProductRecord,
} from '../../models/product/productRecord';
import {
  createLookupApi,
  type LookupApi,
  type LookupResponse,
} from '../../services/lookup.service';
import {
  buildCatalogUpdate,
  type ProductUpdate,
} from '../../services/productUpdates';
import type {Product} from '../../types/api';
import {selectSellerLink} from '../profile.slice';
import {saveSellerLink} from '../profile.thunks';
import {selectScannedProductIds} from '../scans/scans.selectors';
import type {AppThunk} from '../store';
import {
  selectProduct,
  selectProductId,
  selectProductInputs,
} from './products.selectors';
import {
  productInputsSaved,
  productsLoaded,
  productsUpdated,
} from './products.slice';

/** How many products are kept besides those that a scan refers to. */
const MAX_UNREFERENCED_PRODUCTS = 200;

/**
 * Puts the stored products in the store and evicts the oldest of those that no
 * scan refers to. It runs only at launch, so that no open screen loses its product.
 */
export function restoreProducts(
  records: Record<string, ProductRecord>,
  inputs: Record<string, Partial<ProductInputs>>,
): AppThunk {
  return (dispatch, getState, {storage}) => {
    const evictedIds = orderBy(
      difference(Object.keys(records), selectScannedProductIds(getState())).map(
        id => ({id, receivedAtMs: records[id]?.catalog?.receivedAtMs ?? 0}),
      ),
      ['receivedAtMs'],
      ['desc'],
    )
      .slice(MAX_UNREFERENCED_PRODUCTS)
      .map(({id}) => id);
    dispatch(productsLoaded({records: omit(records, evictedIds), inputs}));
    return storage.removeValues('products', evictedIds);
  };
}

/** Sends one request of the lookup API, and applies its answers to the store. */
export function sendLookupRequest<Response extends LookupResponse>(
  sendRequest: (api: LookupApi) => Promise<Response>,
): AppThunk<Promise<Response>> {
  return async (dispatch, getState, {apiClient}) => {
    const sellerLink = selectSellerLink(getState());
    const response = await sendRequest(createLookupApi(apiClient, sellerLink));
    const {status, linkedAt} = selectSellerLink(getState());
    if (
      response.hasLinkExpired &&
      status === 'linked' &&
      linkedAt === sellerLink.linkedAt
    ) {
      await dispatch(saveSellerLink({...sellerLink, status: 'expired'}));
    }
    dispatch(applyProductUpdates(response.updates));
    return response;
  };
}

/** Adds catalog data from a search or a price sheet, unless the phone has newer data. */
export function addProducts(products: Product[]): AppThunk<void> {
  return (dispatch, getState) => {
    const sellerLink = selectSellerLink(getState());
    const newProducts = products.filter(({asin, marketplaceId, fetchedAt}) => {
      const storedProduct = selectProduct(getState(), asin);
      const isNewer =
        !storedProduct ||
        Date.parse(fetchedAt) > Date.parse(storedProduct.fetchedAt);
      return marketplaceId === sellerLink.marketplaceId && isNewer;
    });
    dispatch(
      applyProductUpdates(
        newProducts.map(product => buildCatalogUpdate(sellerLink, product)),
      ),
    );
  };
}

/** Stores the weight or pack size that the user entered for `asin`. */
export function saveProductInputs(
  asin: string,
  changes: Partial<ProductInputs>,
): AppThunk {
  return (dispatch, getState, {storage}) =>
    storage.runExclusive(async () => {
      const inputsById = {
        [selectProductId(getState(), asin)]: {
          ...selectProductInputs(getState(), asin),
          ...changes,
        },
      };
      await storage.writeValues('productInputs', inputsById);
      dispatch(productInputsSaved(inputsById));
    });
}

/**
 * Shows `updates` at once and stores them in the background. A failed write is
 * ignored: Amazon can be asked again, and a scan is stored with its products.
 */
function applyProductUpdates(updates: ProductUpdate[]): AppThunk<void> {
  return (dispatch, getState, {storage}) => {
    dispatch(productsUpdated(updates));
    const productIds = updates.map(update => update.productId);
    storage
      .runExclusive(() =>
        storage.writeValues(
          'products',
          pick(getState().products.records, productIds),
        ),
      )
      .catch(() => {});
  };
}
