import {queryOptions} from '@tanstack/react-query';

import {splitDateRange} from '../models/sales/periods';
import type {DateRange, PeriodSummary} from '../models/sales/salesOverview';
import type {Currency, LedgerEntry, SalesImport, SkuCost} from '../types/api';
import type {ApiClient} from './api/apiClient';

export const SUMMARIES_QUERY_ROOT = 'salesSummaries';

/** The server may first have to match many changed purchases. */
export const REPORT_TIMEOUT_MS = 60_000;

/** Starts an import, and makes the phone's time zone that of the reports. */
export function startSalesImport(apiClient: ApiClient): Promise<SalesImport> {
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  return apiClient.post('/sales/import', {body: {timeZone}});
}

export async function saveSkuCost(
  apiClient: ApiClient,
  body: SkuCost,
): Promise<void> {
  await apiClient.put('/sales/sku-cost', {body, timeoutMs: REPORT_TIMEOUT_MS});
}

export function getSummaryQuery(
  apiClient: ApiClient,
  dateRange: DateRange,
  currency: Currency,
) {
  return queryOptions({
    queryKey: [SUMMARIES_QUERY_ROOT, dateRange, currency],
    queryFn: async (): Promise<PeriodSummary> => {
      const summary = await apiClient.get('/sales/summary', {
        query: {...dateRange, currency},
        timeoutMs: REPORT_TIMEOUT_MS,
      });
      return {...summary, ...dateRange};
    },
  });
}

/** Returns the query for the ledger entries of `dateRange`. The server returns at most a month per request. */
export function getEntriesQuery(
  apiClient: ApiClient,
  dateRange: DateRange,
  currency: Currency,
) {
  return queryOptions({
    queryKey: ['ledgerEntries', dateRange, currency],
    queryFn: async () => {
      const months: LedgerEntry[][] = [];
      for (const month of splitDateRange(dateRange, 'month')) {
        months.push(
          await apiClient.get('/sales/entries', {
            query: {...month, currency},
            timeoutMs: REPORT_TIMEOUT_MS,
          }),
        );
      }
      return months.flat();
    },
    // An export must never reuse an earlier answer.
    gcTime: 0,
  });
}
