import {useInfiniteQuery} from '@tanstack/react-query';
import {sortBy} from 'es-toolkit';
import {useEffect, useMemo} from 'react';

import {useIsOnline} from '../../../hooks/useIsOnline';
import {countRows} from '../../../models/priceSheets/priceSheetResults';
import {hasErrorCode} from '../../../services/api/apiError';
import {useAppSelector} from '../../../store/hooks';
import {createEvaluatedRowsSelector} from '../../../store/products/priceSheetRows.selectors';
import type {PriceSheet} from '../../../types/api';
import {usePriceSheetApi} from './usePriceSheetApi';

export type RowResults = ReturnType<typeof useRowResults>;

/**
 * Downloads the results of `priceSheet` up to its latest revision, and judges
 * them. `checkedOnly` limits them to the rows that can be a Buy.
 */
export function useRowResults(
  priceSheet: PriceSheet,
  {checkedOnly = false} = {},
) {
  const isOnline = useIsOnline();
  const {data, error, isFetching, fetchNextPage} = useInfiniteQuery(
    usePriceSheetApi().getResultsQuery(priceSheet, checkedOnly),
  );

  const selectRows = useMemo(() => {
    const results = data?.pages.flatMap(page => page.rows) ?? [];
    // A later result of a row replaces the earlier one.
    const latestResults = new Map(results.map(row => [row.rowNumber, row]));
    return createEvaluatedRowsSelector(
      sortBy([...latestResults.values()], ['rowNumber']),
    );
  }, [data]);
  const rows = useAppSelector(selectRows);
  const counts = useMemo(() => countRows(rows), [rows]);

  const loadedRevision = data?.pages.at(-1)?.revision ?? 0;
  const hasUnloadedRows = loadedRevision < priceSheet.resultRevision;
  const hasReconnected = isOnline && hasErrorCode(error, 'offline');
  const shouldFetch =
    hasUnloadedRows && !isFetching && (error === null || hasReconnected);
  useEffect(() => {
    if (shouldFetch) {
      void fetchNextPage();
    }
  }, [shouldFetch, loadedRevision, fetchNextPage]);

  function retryFetch(): void {
    void fetchNextPage();
  }

  return {rows, counts, hasUnloadedRows, error, retryFetch};
}
