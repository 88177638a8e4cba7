import {useMemo} from 'react';

import {useSession} from '../context/session.context';
import {createCatalogQueries} from '../services/catalog.service';
import type {Catalog} from '../services/lookup.service';
import {useAppSelector} from '../store/hooks';
import {selectSellerLink} from '../store/profile.slice';

/** Returns the catalog of the user's current marketplace. */
export function useCatalog(): Catalog {
  const {apiClient, queryClient} = useSession();
  const sellerLink = useAppSelector(selectSellerLink);
  return useMemo(
    () => ({
      apiClient,
      queryClient,
      queries: createCatalogQueries(apiClient, sellerLink),
    }),
    [apiClient, queryClient, sellerLink],
  );
}
