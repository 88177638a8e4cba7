import type {Product, UserParameters} from '../../types/api';
import type {Profit} from './profit';

export type Threshold = 'minProfit' | 'minRoi' | 'maxRank';

export type RankedProduct = Pick<Product, 'category' | 'currentRank'>;

export function getMaxRank(
  {category}: RankedProduct,
  {maxRank, maxRankByCategory}: UserParameters,
): number {
  return category === null ? maxRank : (maxRankByCategory[category] ?? maxRank);
}

export function isOverMaxRank(
  product: RankedProduct,
  parameters: UserParameters,
): boolean {
  return (
    product.currentRank !== null &&
    product.currentRank > getMaxRank(product, parameters)
  );
}

export function listFailedProfitThresholds(
  {profitPerUnit, roiPercent}: Omit<Profit, 'marginPercent'>,
  parameters: UserParameters,
): Threshold[] {
  const failedThresholds: Threshold[] = [];
  if (profitPerUnit.lt(parameters.minProfit)) {
    failedThresholds.push('minProfit');
  }
  if (roiPercent?.lt(parameters.minRoiPercent)) {
    failedThresholds.push('minRoi');
  }
  return failedThresholds;
}

/** A missing rank fails `maxRank`. An unknown `profit` fails nothing yet. */
export function listFailedThresholds(
  product: RankedProduct,
  profit: Profit | null,
  parameters: UserParameters,
): Threshold[] {
  const failedThresholds = profit
    ? listFailedProfitThresholds(profit, parameters)
    : [];
  if (product.currentRank === null || isOverMaxRank(product, parameters)) {
    failedThresholds.push('maxRank');
  }
  return failedThresholds;
}
