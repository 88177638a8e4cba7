import {useState} from 'react';

import {BottomSheetModal} from '../../components/bottomSheet/BottomSheetModal';
import {Notice} from '../../components/ui/feedback/Notice';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenList} from '../../components/ui/screen/ScreenContent';
import {useShowToast} from '../../context/toast.context';
import {useProductVerdicts} from '../../hooks/products/useProductVerdicts';
import {useShowError} from '../../hooks/useShowError';
import {formatGtin} from '../../models/barcode/barcode';
import type {SearchTerm} from '../../models/barcode/searchTerm';
import type {PendingPurchase} from '../../models/scans/scan';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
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
import {SearchBar} from './components/SearchBar';
import {SearchResultRow} from './components/SearchResultRow';
import {SearchResults} from './components/SearchResults';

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
  const [text, setText] = useState('');
  const [term, setTerm] = useState<SearchTerm | null>(null);
  const {verdicts} = useProductVerdicts(scan?.asins ?? [], scan?.inputs);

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
    <Screen
      title="Choose a listing"
      onBack={navigation.goBack}
      pinnedContent={
        <SearchBar text={text} onTextChange={setText} onSearch={setTerm} />
      }>
      {term ? (
        <SearchResults term={term} onSelect={chooseProduct} />
      ) : (
        <ScreenList
          header={
            <Notice
              tone="accent"
              icon="information-circle"
              text={describeMatches(
                verdicts.length,
                formatGtin(scan?.gtins[0] ?? ''),
              )}
            />
          }
          data={verdicts}
          isGrouped
          keyExtractor={verdict => verdict.listing.product.asin}
          renderItem={({item}) => (
            <SearchResultRow verdict={item} onSelect={chooseProduct} />
          )}
        />
      )}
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
