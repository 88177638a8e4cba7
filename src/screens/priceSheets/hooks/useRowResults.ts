import {weakMapMemoize} from '@reduxjs/toolkit';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';

import {useIsOnline} from '../../../hooks/useIsOnline';
import {
  evaluateRows,
  getRowOutcome,
} from '../../../models/priceSheets/priceSheetResults';
import {hasErrorCode} from '../../../services/api/apiError';
import {useAppSelector} from '../../../store/hooks';
import {selectParameters} from '../../../store/records.selectors';
import type {PriceSheet} from '../../../types/api';
import {usePriceSheetApi} from './usePriceSheetApi';

// Each page is evaluated once, so a new page costs the same however many precede it.
const evaluatePage = weakMapMemoize(evaluateRows);

export type RowResults = ReturnType<typeof useRowResults>;

/** Fetches pages until it has every row that `sheet` reports as processed. */
export function useRowResults(sheet: PriceSheet) {
  const api = usePriceSheetApi();
  const parameters = useAppSelector(selectParameters);
  const isOnline = useIsOnline();
  const {data, error, isFetching, fetchNextPage} = useInfiniteQuery(
    api.getResultsQuery(sheet.id),
  );

  const results = useMemo(() => {
    const pages = data?.pages ?? [];
    const rows = pages.flat();
    return {
      loadedRowCount: rows.length,
      matches: pages.flatMap(page => evaluatePage(page, parameters)),
      rowsByOutcome: {
        matched: rows.filter(row => getRowOutcome(row) === 'matched'),
        unmatched: rows.filter(row => getRowOutcome(row) === 'unmatched'),
        unreadable: rows.filter(row => getRowOutcome(row) === 'unreadable'),
      },
    };
  }, [data, parameters]);

  const hasUnloadedRows = results.loadedRowCount < sheet.processedRowCount;
  const hasReconnected = isOnline && hasErrorCode(error, 'offline');
  const shouldFetch =
    hasUnloadedRows && !isFetching && (error === null || hasReconnected);
  useEffect(() => {
    if (shouldFetch) {
      void fetchNextPage();
    }
  }, [shouldFetch, data, fetchNextPage]);

  function retryFetch(): void {
    void fetchNextPage();
  }

  return {...results, hasUnloadedRows, error, retryFetch};
}
