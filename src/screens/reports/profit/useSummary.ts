import {useQuery} from '@tanstack/react-query';
import {isEqual} from 'es-toolkit';

import {useSession} from '../../../context/session.context';
import {useToday} from '../../../hooks/useToday';
import {
  getDateRange,
  type Period,
  RECENT_PERIOD,
} from '../../../models/sales/periods';
import type {SalesResults} from '../../../models/sales/salesOverview';
import {getSummaryQuery} from '../../../services/sales.service';
import type {Currency} from '../../../types/api';

/** Fetches the summary of `period`. The last 30 days fall back to the phone's saved copy. */
export function useSummary(
  results: SalesResults,
  period: Period,
  currency: Currency,
) {
  const {apiClient} = useSession();
  const dateRange = getDateRange(period, useToday());
  const {data, error, refetch} = useQuery(
    getSummaryQuery(apiClient, dateRange, currency),
  );
  const isSaved =
    isEqual(period, RECENT_PERIOD) && currency === results.currency;
  const savedSummary = isSaved ? results.recentSummary : undefined;
  return {summary: data ?? savedSummary, error, refetch};
}
