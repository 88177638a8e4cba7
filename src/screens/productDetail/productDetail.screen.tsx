import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {ErrorState} from '../../components/sync/ErrorState';
import {Screen} from '../../components/ui/screen/Screen';
import {useCatalog} from '../../hooks/useCatalog';
import {getTodaysShelfPrice} from '../../models/scans/scan';
import {useAppSelector} from '../../store/hooks';
import {selectSellerLink} from '../../store/profile.slice';
import {selectProductScan} from '../../store/scans.selectors';
import type {RootScreenProps} from '../../types/navigation';
import {ProductContent} from './components/ProductContent';
import {ProductDetailSkeleton} from './skeleton';

export function ProductDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ProductDetail'>) {
  const {asin, catalogProduct, shelfPrice} = route.params;
  const {queries} = useCatalog();
  const {marketplaceId} = useAppSelector(selectSellerLink);
  const scan = useAppSelector(state => selectProductScan(state, asin));
  const [condition, setCondition] = useState(route.params.condition ?? 'new');
  const detailQuery = useQuery(queries.getDetailQuery(asin, condition));

  // Catalog data paints the screen while the offers and fees load.
  const product = [detailQuery.data, catalogProduct, scan?.products[0]].find(
    candidate => candidate?.marketplaceId === marketplaceId,
  );

  if (!product) {
    return (
      <Screen title="Product" onBack={navigation.goBack}>
        {detailQuery.isPending ? (
          <ProductDetailSkeleton />
        ) : (
          <ErrorState
            title="Couldn't load this product"
            error={detailQuery.error}
            onRetry={detailQuery.refetch}
          />
        )}
      </Screen>
    );
  }
  return (
    <ProductContent
      // Amounts typed for one marketplace mean nothing in another currency.
      key={`${marketplaceId}:${asin}`}
      product={product}
      detailQuery={detailQuery}
      condition={condition}
      initialShelfPrice={shelfPrice ?? getTodaysShelfPrice(scan)}
      initialUnitsPerListing={scan?.unitsPerListing ?? null}
      onConditionChange={setCondition}
    />
  );
}
