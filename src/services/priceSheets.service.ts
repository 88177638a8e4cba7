import {infiniteQueryOptions, queryOptions} from '@tanstack/react-query';

import type {PickedDocument} from '../platform/platform';
import type {
  ColumnMapping,
  PriceSheet,
  PriceSheetList,
  PriceSheetPreview,
  RowResultPage,
} from '../types/api';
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
        const response = await apiClient.get<PriceSheetList>('/price-sheets');
        return response.data.priceSheets;
      },
      staleTime: 0,
    }),

    getPreviewQuery: (id: string, columnMapping: ColumnMapping) =>
      queryOptions({
        queryKey: ['priceSheetPreview', id, columnMapping],
        queryFn: async () => {
          const response = await apiClient.post<PriceSheetPreview>(
            `/price-sheets/${id}/preview`,
            columnMapping,
            {timeout: READ_TIMEOUT_MS},
          );
          return response.data;
        },
      }),

    /** Results never change, so a page is fetched once and later ones are appended. */
    getResultsQuery: (id: string) =>
      infiniteQueryOptions({
        queryKey: ['priceSheetResults', id],
        queryFn: async ({pageParam}) => {
          const response = await apiClient.get<RowResultPage>(
            `/price-sheets/${id}/results`,
            {params: {after: pageParam}, timeout: READ_TIMEOUT_MS},
          );
          return response.data.rows;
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
      const response = await apiClient.postForm<PriceSheet>(
        '/price-sheets',
        formData,
        {timeout: UPLOAD_TIMEOUT_MS},
      );
      return response.data;
    },

    startSheet: (id: string, columnMapping: ColumnMapping) =>
      apiClient.post(`/price-sheets/${id}/start`, columnMapping),
    cancelSheet: (id: string) => apiClient.post(`/price-sheets/${id}/cancel`),
    resumeSheet: (id: string) => apiClient.post(`/price-sheets/${id}/resume`),
    deleteSheet: (id: string) => apiClient.delete(`/price-sheets/${id}`),
  };
}
