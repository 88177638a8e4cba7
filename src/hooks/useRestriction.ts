import {useQuery} from '@tanstack/react-query';

import {useAppSelector} from '../store/hooks';
import {selectSellerLink} from '../store/profile.slice';
import type {Condition} from '../types/api';
import {useCatalog} from './useCatalog';

export type RestrictionState = ReturnType<typeof useRestriction>;

/** Checks whether the user may sell `asin`. Only a linked account can be checked. */
export function useRestriction(asin: string, condition: Condition) {
  const {queries} = useCatalog();
  const sellerLink = useAppSelector(selectSellerLink);
  const isLinked = sellerLink.status === 'linked';
  const query = useQuery({
    ...queries.getRestrictionQuery(asin, condition),
    enabled: isLinked,
  });
  const restriction = isLinked ? query.data : undefined;

  return {
    restriction,
    // This request can be the one that finds the link expired.
    linkStatus: restriction?.sellerLinkStatus ?? sellerLink.status,
    isChecking: query.isFetching,
    error: query.error,
    retryCheck: () => {
      void query.refetch();
    },
  };
}
