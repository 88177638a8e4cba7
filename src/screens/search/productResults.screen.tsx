import {ErrorNotice} from '../../components/sync/ErrorNotice';
import {EmptyState} from '../../components/ui/feedback/EmptyState';
import {Notice} from '../../components/ui/feedback/Notice';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenList} from '../../components/ui/screen/ScreenContent';
import {useProductVerdicts} from '../../hooks/products/useProductVerdicts';
import {useShowError} from '../../hooks/useShowError';
import {formatGtin} from '../../models/barcode/barcode';
import {compareVerdicts} from '../../models/verdict/verdict';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSellerLink} from '../../store/profile.slice';
import {selectScan} from '../../store/scans/scans.selectors';
import {chooseListing} from '../../store/scans/scans.thunks';
import type {Product} from '../../types/api';
import type {RootScreenProps} from '../../types/navigation';
import {SearchResultRow} from './components/SearchResultRow';

/** Lists the several listings that a scanned barcode matches, the best first. */
export function ProductResultsScreen({
  navigation,
  route,
}: RootScreenProps<'ProductResults'>) {
  const {scanId} = route.params;
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const scan = useAppSelector(state => selectScan(state, scanId));
  const {marketplaceId} = useAppSelector(selectSellerLink);
  const isOutdated = scan?.marketplaceId !== marketplaceId;
  const {verdicts, error, retry} = useProductVerdicts(
    isOutdated ? [] : (scan.asins ?? []),
    scan?.inputs,
  );
  const gtin = scan?.gtins[0] ?? '';

  function openProduct({asin}: Product): void {
    dispatch(chooseListing(scanId, asin)).catch(showError);
    navigation.navigate('ProductDetail', {asin, scanId});
  }

  return (
    <Screen title="Results" onBack={navigation.goBack}>
      {isOutdated ? (
        <EmptyState
          icon="globe-outline"
          title="Your marketplace changed"
          text="Scan the product again to see its listings there."
          action={{
            label: 'Scan again',
            onPress: () => navigation.popTo('Tabs', {screen: 'Scan'}),
          }}
        />
      ) : (
        <ScreenList
          header={
            <>
              <ErrorNotice error={error} onRetry={retry} />
              <Notice
                tone="accent"
                icon="copy-outline"
                text={`${verdicts.length} listings match ${formatGtin(gtin)}. Check the pack size and choose yours.`}
              />
            </>
          }
          data={[...verdicts].sort(compareVerdicts)}
          isGrouped
          keyExtractor={verdict => verdict.listing.product.asin}
          renderItem={({item}) => (
            <SearchResultRow verdict={item} onSelect={openProduct} />
          )}
        />
      )}
    </Screen>
  );
}
