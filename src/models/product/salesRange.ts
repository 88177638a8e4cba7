import type {Product} from '../../types/api';

// Half of the observed sales of listings with no variations lay between these
// multiples of the estimate.
export const LOW_SALES_RATIO = 0.5;
const HIGH_SALES_RATIO = 1.05;
const SIGNIFICANT_DIGITS = 2;

interface SalesRange {
  low: number;
  high: number;
}

/**
 * Returns the likely range of a listing's 30-day sales. Returns null with no
 * estimate, and for a variation, whose part of a shared rank is unknown.
 */
export function calculateSalesRange({
  salesEstimate,
  isRankShared,
}: Product): SalesRange | null {
  if (salesEstimate === null || isRankShared) {
    return null;
  }
  return {
    low: roundSales(salesEstimate * LOW_SALES_RATIO),
    high: roundSales(salesEstimate * HIGH_SALES_RATIO),
  };
}

function roundSales(sales: number): number {
  return Math.round(Number(sales.toPrecision(SIGNIFICANT_DIGITS)));
}
