import {ProductCard} from '../../components/product/ProductCard';
import {EmptyState} from '../../components/ui/feedback/EmptyState';
import {Notice} from '../../components/ui/feedback/Notice';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenList} from '../../components/ui/screen/ScreenContent';
import {useProductVerdicts} from '../../hooks/useProductVerdicts';
import {useShowError} from '../../hooks/useShowError';
import {formatGtin} from '../../models/barcode/barcode';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSellerLink} from '../../store/profile.slice';
import {selectScan} from '../../store/scans/scans.selectors';
import {chooseListing} from '../../store/scans/scans.thunks';
import type {Product} from '../../types/api';
import type {RootScreenProps} from '../../types/navigation';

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
  const {verdicts} = useProductVerdicts(
    isOutdated ? [] : (scan.asins ?? []),
    scan?.inputs,
  );
  const products = verdicts.map(verdict => verdict.listing.product);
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
            <Notice
              tone="accent"
              icon="copy-outline"
              text={`${products.length} listings match ${formatGtin(gtin)}. Check the pack size and choose yours.`}
            />
          }
          data={products}
          keyExtractor={product => product.asin}
          renderItem={({item}) => (
            <ProductCard product={item} onPress={openProduct} />
          )}
        />
      )}
    </Screen>
  );
}
