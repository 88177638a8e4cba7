import {useAppSelector} from '../../../store/hooks';
import {selectSellerLink} from '../../../store/profile.slice';
import type {PriceSheet} from '../../../types/api';

/** Returns whether the account is linked to the store that `priceSheet` is for. */
export function useCanLookUp(priceSheet: PriceSheet): boolean {
  const {status, currency} = useAppSelector(selectSellerLink);
  return status === 'linked' && (priceSheet.currency ?? currency) === currency;
}
