import {ProductCard} from '../../components/product/ProductCard';
import {EmptyState} from '../../components/ui/feedback/EmptyState';
import {Notice} from '../../components/ui/feedback/Notice';
import {Screen} from '../../components/ui/screen/Screen';
import {ScreenList} from '../../components/ui/screen/ScreenContent';
import {useOpenProduct} from '../../hooks/useOpenProduct';
import {formatGtin} from '../../models/barcode/barcode';
import {useAppSelector} from '../../store/hooks';
import {selectSellerLink} from '../../store/profile.slice';
import type {RootScreenProps} from '../../types/navigation';

export function ProductResultsScreen({
  navigation,
  route,
}: RootScreenProps<'ProductResults'>) {
  const {gtin, products} = route.params;
  const {marketplaceId} = useAppSelector(selectSellerLink);
  const openProduct = useOpenProduct();
  const isOutdated = products.some(
    product => product.marketplaceId !== marketplaceId,
  );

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
