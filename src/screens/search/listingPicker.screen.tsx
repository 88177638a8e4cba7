import {useState} from 'react';
import {shallowEqual} from 'react-redux';

import {BottomSheetModal} from '../../components/bottomSheet/BottomSheetModal';
import {ProductCard} from '../../components/product/ProductCard';
import {Notice} from '../../components/ui/feedback/Notice';
import {Screen} from '../../components/ui/screen/Screen';
import {useShowToast} from '../../context/toast.context';
import {useShowError} from '../../hooks/useShowError';
import {formatGtin} from '../../models/barcode/barcode';
import type {PendingPurchase} from '../../models/scans/scan';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectProduct} from '../../store/products/products.selectors';
import {convertPendingPurchase} from '../../store/scans/pendingPurchases.thunks';
import {
  selectPendingPurchasesByScan,
  selectPurchaseCurrency,
  selectScan,
} from '../../store/scans/scans.selectors';
import {chooseListing} from '../../store/scans/scans.thunks';
import type {Product} from '../../types/api';
import type {RootScreenProps} from '../../types/navigation';
import {PackQuestionBottomSheet} from './components/PackQuestionBottomSheet';
import {TitleSearch} from './components/TitleSearch';

/** Attaches a scan's purchases to a listing when its barcode alone could not. */
export function ListingPickerScreen({
  navigation,
  route,
}: RootScreenProps<'ListingPicker'>) {
  const {scanId} = route.params;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showError = useShowError();
  const scan = useAppSelector(state => selectScan(state, scanId));
  const [purchase, ...laterPurchases] =
    useAppSelector(selectPendingPurchasesByScan)[scanId] ?? [];
  const currency = useAppSelector(state =>
    selectPurchaseCurrency(state, purchase),
  );
  const [multipack, setMultipack] = useState<Product | null>(null);
  const matches = useAppSelector(
    state =>
      (scan?.asins ?? []).flatMap(asin => selectProduct(state, asin) ?? []),
    shallowEqual,
  );

  function closeScreen(): void {
    setMultipack(null);
    navigation.popTo('Tabs');
    showToast({text: 'Purchase added to your list'});
  }

  function chooseProduct(product: Product): void {
    if (product.packSize === null) {
      dispatch(chooseListing(scanId, product.asin)).then(
        closeScreen,
        showError,
      );
    } else {
      setMultipack(product);
    }
  }

  async function confirmPacks(
    product: Product,
    packPurchase: PendingPurchase,
  ): Promise<void> {
    await dispatch(chooseListing(scanId, product.asin));
    await dispatch(convertPendingPurchase(packPurchase, product));
    if (laterPurchases.length === 0) {
      closeScreen();
    }
  }

  return (
    <Screen title="Choose a listing" onBack={navigation.goBack}>
      <TitleSearch onSelect={chooseProduct}>
        <Notice
          tone="accent"
          icon="information-circle"
          text={describeMatches(
            matches.length,
            formatGtin(scan?.gtins[0] ?? ''),
          )}
        />
        {matches.map(product => (
          <ProductCard
            key={product.asin}
            product={product}
            onPress={chooseProduct}
          />
        ))}
      </TitleSearch>
      <BottomSheetModal
        isOpen={multipack !== null}
        onClose={() => setMultipack(null)}>
        {multipack?.packSize && purchase && (
          <PackQuestionBottomSheet
            key={purchase.id}
            purchase={purchase}
            packSize={multipack.packSize}
            currency={currency}
            onConfirm={packPurchase =>
              confirmPacks(multipack, packPurchase).catch(showError)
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
