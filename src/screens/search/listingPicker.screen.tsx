import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {BottomSheetModal} from '../../components/bottomSheet/BottomSheetModal';
import {ProductCard} from '../../components/product/ProductCard';
import {Notice} from '../../components/ui/feedback/Notice';
import {Screen} from '../../components/ui/screen/Screen';
import {useShowToast} from '../../context/toast.context';
import {useShowError} from '../../hooks/useShowError';
import {formatGtin} from '../../models/barcode/barcode';
import type {PendingPurchase} from '../../models/scans/scan';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSellerLink} from '../../store/profile.slice';
import {selectPurchaseCurrency} from '../../store/scans.selectors';
import {convertPurchaseToItem} from '../../sync/lookupResolution';
import type {Product} from '../../types/api';
import type {RootScreenProps} from '../../types/navigation';
import {PackQuestionBottomSheet} from './components/PackQuestionBottomSheet';
import {TitleSearch} from './components/TitleSearch';

interface Choice {
  product: Product;
  purchase?: PendingPurchase;
}

/** Attaches a purchase to a listing when its barcode alone could not. */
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
  const currency = useAppSelector(state =>
    selectPurchaseCurrency(state, lookup?.purchase ?? null),
  );
  const [multipack, setMultipack] = useState<Product | null>(null);
  const matches = (lookup?.matches ?? []).filter(
    product => product.marketplaceId === marketplaceId,
  );

  const conversion = useMutation({
    mutationFn: async ({product, purchase}: Choice) => {
      setMultipack(null);
      if (lookup) {
        await dispatch(convertPurchaseToItem(lookup, product, purchase));
        navigation.popTo('Tabs');
        showToast({text: 'Purchase added to your list'});
      }
    },
    onError: showError,
  });

  function selectProduct(product: Product): void {
    if (product.packSize === null) {
      conversion.mutate({product});
    } else {
      setMultipack(product);
    }
  }

  return (
    <Screen title="Choose a listing" onBack={navigation.goBack}>
      <TitleSearch onSelect={selectProduct}>
        <Notice
          tone="accent"
          icon="information-circle"
          text={describeMatches(matches.length, formatGtin(lookupId))}
        />
        {matches.map(product => (
          <ProductCard
            key={product.asin}
            product={product}
            onPress={selectProduct}
          />
        ))}
      </TitleSearch>
      <BottomSheetModal
        isOpen={multipack !== null}
        onClose={() => setMultipack(null)}>
        {multipack?.packSize && lookup?.purchase && (
          <PackQuestionBottomSheet
            purchase={lookup.purchase}
            packSize={multipack.packSize}
            currency={currency}
            onConfirm={purchase =>
              conversion.mutate({product: multipack, purchase})
            }
          />
        )}
      </BottomSheetModal>
    </Screen>
  );
}

function describeMatches(matchCount: number, code: string): string {
  switch (matchCount) {
    case 0:
      return `No listing matches ${code}. Search for what you bought by its title.`;
    case 1:
      return `The listing for ${code} is a multipack. Choose it, or search for another.`;
    default:
      return `${matchCount} listings match ${code}. Choose the one you bought.`;
  }
}
