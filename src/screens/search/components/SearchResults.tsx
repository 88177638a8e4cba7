import {useInfiniteQuery} from '@tanstack/react-query';
import {uniq} from 'es-toolkit';
import {shallowEqual} from 'react-redux';

import {
  PRODUCT_CARD_IMAGE_SIZE,
  ProductCard,
} from '../../../components/product/ProductCard';
import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {ErrorState} from '../../../components/sync/ErrorState';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {PlaceholderRows} from '../../../components/ui/feedback/PlaceholderRows';
import {
  ScreenList,
  ScreenScrollView,
} from '../../../components/ui/screen/ScreenContent';
import {useCatalog} from '../../../hooks/useCatalog';
import {useAppSelector} from '../../../store/hooks';
import {selectProduct} from '../../../store/products/products.selectors';
import type {Product} from '../../../types/api';

interface SearchResultsProps {
  searchText: string;
  onSelect: (product: Product) => void;
}

export function SearchResults({searchText, onSelect}: SearchResultsProps) {
  const queries = useCatalog();
  const query = useInfiniteQuery(queries.getSearchQuery(searchText));
  const asins = uniq(query.data?.pages.flatMap(page => page.asins) ?? []);
  const products = useAppSelector(
    state => asins.flatMap(asin => selectProduct(state, asin) ?? []),
    shallowEqual,
  );

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  if (query.isPending) {
    return (
      <ScreenScrollView>
        <PlaceholderRows rowCount={5} imageSize={PRODUCT_CARD_IMAGE_SIZE} />
      </ScreenScrollView>
    );
  }
  if (!query.data) {
    return (
      <ErrorState
        title="Couldn't search"
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  if (products.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="Nothing matches"
        text="No listings found; try fewer words."
      />
    );
  }

  const nextPageState =
    query.isFetchNextPageError && !query.isFetching ? (
      <ErrorNotice error={query.error} onRetry={loadNextPage} />
    ) : (
      <PlaceholderRows rowCount={1} imageSize={PRODUCT_CARD_IMAGE_SIZE} />
    );
  return (
    <ScreenList
      data={products}
      keyExtractor={product => product.asin}
      renderItem={({item}) => <ProductCard product={item} onPress={onSelect} />}
      keyboardDismissMode="on-drag"
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      footer={query.hasNextPage && nextPageState}
    />
  );
}
