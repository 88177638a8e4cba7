import {useInfiniteQuery} from '@tanstack/react-query';
import {uniq} from 'es-toolkit';
import {useEffect, useEffectEvent} from 'react';

import {ErrorNotice} from '../../../components/sync/ErrorNotice';
import {ErrorState} from '../../../components/sync/ErrorState';
import {EmptyState} from '../../../components/ui/feedback/EmptyState';
import {PlaceholderRows} from '../../../components/ui/feedback/PlaceholderRows';
import {
  ScreenList,
  ScreenScrollView,
} from '../../../components/ui/screen/ScreenContent';
import {useCatalog} from '../../../hooks/products/useCatalog';
import {useProductVerdicts} from '../../../hooks/products/useProductVerdicts';
import {useChangeEffect} from '../../../hooks/useChangeEffect';
import {useScanContext} from '../../../hooks/useTrip';
import type {SearchTerm} from '../../../models/barcode/searchTerm';
import type {Product} from '../../../types/api';
import {SearchResultRow} from './SearchResultRow';

const NO_MATCH_MESSAGES: Record<SearchTerm['type'], string> = {
  title: 'No listings found; try fewer words.',
  barcode: 'No listing has that barcode. Try its title.',
  asin: 'No listing has that ASIN. Try its title.',
  shortLink: "That link doesn't lead to a product. Try its title.",
};

interface SearchResultsProps {
  term: SearchTerm;
  onSelect: (product: Product) => void;
  /** Called when a barcode or a link matches exactly one listing. */
  onExactMatch?: (product: Product) => void;
}

/** The listings that match `term`, in Amazon's order, each with its price and verdict. */
export function SearchResults({
  term,
  onSelect,
  onExactMatch,
}: SearchResultsProps) {
  const queries = useCatalog();
  const query = useInfiniteQuery(queries.getSearchQuery(term));
  const asins = uniq(query.data?.pages.flatMap(page => page.asins) ?? []);
  const {verdicts, error, retry} = useProductVerdicts(
    asins,
    useScanContext().inputs,
  );
  const exactMatch =
    term.type !== 'title' && asins.length === 1
      ? verdicts[0]?.listing.product
      : undefined;

  const reportExactMatch = useEffectEvent(
    () => exactMatch && onExactMatch?.(exactMatch),
  );
  useEffect(() => {
    reportExactMatch();
  }, [term, exactMatch?.asin]);

  // Submitting a failed search again repeats it.
  useChangeEffect(term, () => query.isError && query.refetch());

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  if (query.isPending) {
    return (
      <ScreenScrollView>
        <PlaceholderRows rowCount={5} />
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
  if (asins.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="Nothing matches"
        text={NO_MATCH_MESSAGES[term.type]}
      />
    );
  }

  const nextPageState =
    query.isFetchNextPageError && !query.isFetching ? (
      <ErrorNotice error={query.error} onRetry={loadNextPage} />
    ) : (
      <PlaceholderRows rowCount={1} />
    );
  return (
    <ScreenList
      // A new search starts at the top.
      key={asins[0]}
      header={error && <ErrorNotice error={error} onRetry={retry} />}
      data={verdicts}
      isGrouped
      keyExtractor={verdict => verdict.listing.product.asin}
      renderItem={({item}) => (
        <SearchResultRow verdict={item} onSelect={onSelect} />
      )}
      keyboardDismissMode="on-drag"
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      footer={query.hasNextPage && nextPageState}
    />
  );
}
