import {useMemo} from 'react';

import {useSession} from '../../context/session.context';
import {
  type CatalogQueries,
  createCatalogQueries,
} from '../../services/catalog.service';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {addProducts} from '../../store/products/products.thunks';
import {selectSellerLink} from '../../store/profile.slice';

/** Returns the query options for the user's current marketplace. */
export function useCatalog(): CatalogQueries {
  const {apiClient} = useSession();
  const dispatch = useAppDispatch();
  const {marketplaceId} = useAppSelector(selectSellerLink);
  return useMemo(
    () =>
      createCatalogQueries(apiClient, marketplaceId, products =>
        dispatch(addProducts(products)),
      ),
    [apiClient, dispatch, marketplaceId],
  );
}
