import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {Notice} from '../../components/Notice';
import {ProductCard} from '../../components/ProductCard';
import {Screen} from '../../components/Screen';
import {useShowToast} from '../../context/toast.context';
import {useShowError} from '../../hooks/useShowError';
import {formatGtin} from '../../models/barcode';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSellerLink} from '../../store/profile.slice';
import {convertPurchaseToItem} from '../../sync/lookupResolution';
import type {Product} from '../../types/api';
import type {RootScreenProps} from '../../types/navigation';
import {TitleSearch} from './components/TitleSearch';

/** Attaches a purchase to a listing when its barcode found none or several. */
export function ListingPickerScreen({
  navigation,
  route,
}: RootScreenProps<'ListingPicker'>) {
  const {lookupId} = route.params;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const {marketplaceId} = useAppSelector(selectSellerLink);
  // Kept in state, so that the screen stays filled while it closes.
  const [lookup] = useState(
    useAppSelector(state => state.scans.pendingLookups[lookupId]),
  );
  const matches = (lookup?.matches ?? []).filter(
    product => product.marketplaceId === marketplaceId,
  );

  const conversion = useMutation({
    mutationFn: async (product: Product) => {
      if (lookup) {
        await dispatch(convertPurchaseToItem(lookup, product));
        navigation.popTo('Tabs');
        showToast({text: 'Purchase added to your list'});
      }
    },
    onError: showError,
  });

  return (
    <Screen title="Choose a listing" onBack={navigation.goBack}>
      <TitleSearch onSelect={conversion.mutate}>
        <Notice
          tone="accent"
          icon="information-circle"
          text={
            matches.length > 0
              ? `${matches.length} listings match ${formatGtin(lookupId)}. Choose the one you bought.`
              : `No listing matches ${formatGtin(lookupId)}. Search for what you bought by its title.`
          }
        />
        {matches.map(product => (
          <ProductCard
            key={product.asin}
            product={product}
            onPress={conversion.mutate}
          />
        ))}
      </TitleSearch>
    </Screen>
  );
}
