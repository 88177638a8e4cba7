import {useDeferredValue, useEffect, useEffectEvent, useState} from 'react';

import {ErrorState} from '../../components/sync/ErrorState';
import {Screen} from '../../components/ui/screen/Screen';
import {useProduct} from '../../hooks/products/useProduct';
import {useAddRecentEntry} from '../../hooks/useAddRecentEntry';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {useAppSelector} from '../../store/hooks';
import {selectSellerLink} from '../../store/profile.slice';
import type {
  ProductDetailParams,
  RootScreenProps,
} from '../../types/navigation';
import {ProductContent} from './components/ProductContent';
import {useScanInputs} from './inputs/useScanInputs';
import {ProductDetailSkeleton} from './skeleton';

export function ProductDetailScreen({route}: RootScreenProps<'ProductDetail'>) {
  const {asin} = route.params;
  const {marketplaceId} = useAppSelector(selectSellerLink);
  const [initialMarketplaceId] = useState(marketplaceId);
  // Amounts that were typed for one marketplace are wrong in another currency.
  const params = marketplaceId === initialMarketplaceId ? route.params : {asin};
  return <ProductLoader key={`${marketplaceId}:${asin}`} {...params} />;
}

function ProductLoader(params: ProductDetailParams) {
  const navigation = useRootNavigation();
  const {inputs, changeInputs} = useScanInputs(params);
  const {verdict, error, retry} = useProduct(params.asin, inputs);
  // Deferred, because a change of preferences renders every mounted screen again.
  const isLoaded = useDeferredValue(verdict !== null, false);
  const addRecentlyViewed = useEffectEvent(
    useAddRecentEntry('recentlyViewedAsins'),
  );

  useEffect(() => {
    if (isLoaded) {
      addRecentlyViewed(params.asin);
    }
  }, [isLoaded, params.asin]);

  if (!verdict) {
    return (
      <Screen title="Product" onBack={navigation.goBack}>
        {error ? (
          <ErrorState
            title="Couldn't load this product"
            error={error}
            onRetry={retry}
          />
        ) : (
          <ProductDetailSkeleton />
        )}
      </Screen>
    );
  }
  return (
    <ProductContent
      verdict={verdict}
      inputs={inputs}
      supplier={params.supplier}
      initialAction={params.action}
      error={error}
      onRetry={retry}
      onInputsChange={changeInputs}
    />
  );
}
