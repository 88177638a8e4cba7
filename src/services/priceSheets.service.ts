import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';

import type {PickedDocument} from '../platform/platform';
import type {ColumnMapping, PriceSheet} from '../types/api';
import type {ApiClient} from './api/apiClient';
import {ApiError} from './api/apiError';
import {PRICE_SHEETS_QUERY_ROOT} from './api/queryClient';

const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 180_000;
const READ_TIMEOUT_MS = 60_000;

export type PriceSheetApi = ReturnType<typeof createPriceSheetApi>;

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

    getPreviewQuery: (id: string, columnMapping: ColumnMapping) =>
      queryOptions({
        queryKey: ['priceSheetPreview', id, columnMapping],
        queryFn: () =>
          apiClient.post('/price-sheets/{sheet_id}/preview', {
            path: {sheet_id: id},
            body: columnMapping,
            timeoutMs: READ_TIMEOUT_MS,
          }),
      }),

    /** Results never change, so a page is fetched once and later ones are appended. */
    getResultsQuery: (id: string) =>
      infiniteQueryOptions({
        queryKey: ['priceSheetResults', id],
        queryFn: async ({pageParam}) => {
          const response = await apiClient.get(
            '/price-sheets/{sheet_id}/results',
            {
              path: {sheet_id: id},
              query: {after: pageParam},
              timeoutMs: READ_TIMEOUT_MS,
            },
          );
          return response.rows;
        },
        initialPageParam: 0,
        getNextPageParam: (rows, _pages, afterRowNumber) =>
          rows.at(-1)?.rowNumber ?? afterRowNumber,
        staleTime: 'static',
      }),

    async uploadSheet(document: PickedDocument): Promise<PriceSheet> {
      if ((document.sizeBytes ?? 0) > MAX_FILE_SIZE_BYTES) {
        throw new ApiError('payload_too_large', null);
      }
      const formData = new FormData();
      document.appendTo(formData, 'file');
      return apiClient.post('/price-sheets', {
        body: formData,
        timeoutMs: UPLOAD_TIMEOUT_MS,
      });
    },

    startSheet: (id: string, columnMapping: ColumnMapping) =>
      apiClient.post('/price-sheets/{sheet_id}/start', {
        path: {sheet_id: id},
        body: columnMapping,
      }),
    cancelSheet: (id: string) =>
      apiClient.post('/price-sheets/{sheet_id}/cancel', {path: {sheet_id: id}}),
    resumeSheet: (id: string) =>
      apiClient.post('/price-sheets/{sheet_id}/resume', {path: {sheet_id: id}}),
    deleteSheet: (id: string) =>
      apiClient.delete('/price-sheets/{sheet_id}', {path: {sheet_id: id}}),
  };
}
