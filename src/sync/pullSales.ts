import {keyBy} from 'es-toolkit';

import {getDateRange, RECENT_PERIOD} from '../models/sales/periods';
import {
  getSummaryQuery,
  REPORT_TIMEOUT_MS,
  startSalesImport,
  SUMMARIES_QUERY_ROOT,
} from '../services/sales.service';
import {selectSellerLink} from '../store/profile.slice';
import {salesPullFailed, type SavedSales} from '../store/sales/sales.slice';
import {loadStoredSales, saveSales} from '../store/sales/sales.thunks';
import type {AppThunk, ThunkServices} from '../store/store';
import {getToday} from '../utils/calendarDate';

/** Updates the phone's copy of the seller's sales and stock, or removes it after an unlink. */
export function pullSales(): AppThunk {
  return async (dispatch, getState, services) => {
    if (!getState().sales.isLoaded) {
      await dispatch(loadStoredSales());
    }
    const {sellerId} = selectSellerLink(getState());
    const {overview} = getState().sales;
    if (overview && overview.sellerId !== sellerId) {
      services.queryClient.removeQueries({queryKey: [SUMMARIES_QUERY_ROOT]});
      await dispatch(saveSales({overview: null, productsByAsin: {}}));
    }
    if (sellerId === null) {
      return;
    }
    try {
      await dispatch(saveSales(await fetchSales(services, sellerId)));
    } catch (error) {
      dispatch(salesPullFailed());
      throw error;
    }
  };
}

async function fetchSales(
  {apiClient, queryClient}: ThunkServices,
  sellerId: string,
): Promise<SavedSales> {
  let salesImport = await apiClient.get('/sales/import');
  if (salesImport.timeZone === null) {
    salesImport = await startSalesImport(apiClient);
  }
  if (salesImport.importedAt === null) {
    return {
      overview: {sellerId, salesImport, results: null},
      productsByAsin: {},
    };
  }

  const {products, ...accountResults} = await apiClient.get('/sales/products', {
    timeoutMs: REPORT_TIMEOUT_MS,
  });
  await queryClient.invalidateQueries({queryKey: [SUMMARIES_QUERY_ROOT]});
  const recentSummary = await queryClient.fetchQuery(
    getSummaryQuery(
      apiClient,
      getDateRange(RECENT_PERIOD, getToday()),
      accountResults.currency,
    ),
  );
  return {
    overview: {
      sellerId,
      salesImport,
      results: {...accountResults, recentSummary},
    },
    productsByAsin: keyBy(products, product => product.asin),
  };
}
