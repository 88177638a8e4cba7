import type {
  ProductSalesList,
  SalesImport,
  SalesSummary,
} from '../../types/api';

/** The days, ending today, that "recent" covers in the server's figures. */
export const RECENT_DAY_COUNT = 30;

/** The account-wide part of what the phone keeps of a seller's sales. */
export interface SalesOverview {
  sellerId: string;
  salesImport: SalesImport;
  /** Null until the first import has completed. */
  results: SalesResults | null;
}

export interface SalesResults extends Omit<ProductSalesList, 'products'> {
  recentSummary: PeriodSummary;
}

/** Inclusive calendar dates. */
export interface DateRange {
  from: string;
  to: string;
}

export type PeriodSummary = SalesSummary & DateRange;
