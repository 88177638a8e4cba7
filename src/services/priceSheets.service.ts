import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';

import type {PickedDocument} from '../platform/platform';
import type {ColumnMapping, PriceSheet, PriceSheetUpdate} from '../types/api';
import type {ApiClient} from './api/apiClient';
import {ApiError} from './api/apiError';
import {PRICE_SHEETS_QUERY_ROOT} from './api/queryClient';

export const MAX_FILE_SIZE_MB = 30;
const UPLOAD_TIMEOUT_MS = 300_000;
const READ_TIMEOUT_MS = 60_000;

export type PriceSheetApi = ReturnType<typeof createPriceSheetApi>;

/** Creates the query options and requests of the price sheet routes. */
export function createPriceSheetApi(apiClient: ApiClient) {
  return {
    listQuery: queryOptions({
      queryKey: [PRICE_SHEETS_QUERY_ROOT],
      queryFn: async () => {
        const response = await apiClient.get('/price-sheets');
        return response.priceSheets;
      },
      staleTime: 0,
    }),

    getPreviewQuery: (
      {id, worksheetIndex}: PriceSheet,
      columnMapping: ColumnMapping,
    ) =>
      queryOptions({
        queryKey: ['priceSheetPreview', id, worksheetIndex, columnMapping],
        queryFn: () =>
          apiClient.post('/price-sheets/{sheet_id}/preview', {
            path: {sheet_id: id},
            body: columnMapping,
            timeoutMs: READ_TIMEOUT_MS,
          }),
      }),

    /** Each page is fetched once. A row whose result changes recurs in a later page. */
    getResultsQuery: ({id, columnMapping}: PriceSheet, checkedOnly: boolean) =>
      infiniteQueryOptions({
        queryKey: ['priceSheetResults', id, columnMapping, checkedOnly],
        queryFn: ({pageParam}) =>
          apiClient.get('/price-sheets/{sheet_id}/results', {
            path: {sheet_id: id},
            query: {afterRevision: pageParam, checkedOnly},
            timeoutMs: READ_TIMEOUT_MS,
          }),
        initialPageParam: 0,
        getNextPageParam: page => page.revision,
        staleTime: 'static',
      }),

    async uploadFile(document: PickedDocument): Promise<PriceSheet> {
      if ((document.sizeBytes ?? 0) > MAX_FILE_SIZE_MB * 1024 * 1024) {
        throw new ApiError('payload_too_large', null);
      }
      const formData = new FormData();
      document.appendTo(formData, 'file');
      return apiClient.post('/price-sheets', {
        body: formData,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      });
    },

    updatePriceSheet: (id: string, changes: PriceSheetUpdate) =>
      apiClient.patch('/price-sheets/{sheet_id}', {
        path: {sheet_id: id},
        body: changes,
      }),

    /** Starts a draft, or looks up every row of any other price sheet again. */
    startLookup: ({id, status}: PriceSheet, columnMapping: ColumnMapping) =>
      apiClient.post(
        status === 'draft'
          ? '/price-sheets/{sheet_id}/start'
          : '/price-sheets/{sheet_id}/restart',
        {path: {sheet_id: id}, body: columnMapping, timeoutMs: READ_TIMEOUT_MS},
      ),
    cancelLookup: (id: string) =>
      apiClient.post('/price-sheets/{sheet_id}/cancel', {path: {sheet_id: id}}),
    resumeLookup: (id: string) =>
      apiClient.post('/price-sheets/{sheet_id}/resume', {path: {sheet_id: id}}),
    deletePriceSheet: (id: string) =>
      apiClient.delete('/price-sheets/{sheet_id}', {path: {sheet_id: id}}),
  };
}
