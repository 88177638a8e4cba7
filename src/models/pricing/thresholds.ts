import type {Product, UserParameters} from '../../types/api';
import type {Profit} from './profit';

export type Threshold = 'minProfit' | 'minRoi' | 'maxRank';

type RankedProduct = Pick<Product, 'category' | 'currentRank'>;

/** Returns the rank limit of the product's category, or else the general one. */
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

/** Lists the missed profit and ROI targets. A null ROI, of a free item, passes. */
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

/** Lists the missed targets. A missing rank fails `maxRank`; an unknown `profit` fails nothing. */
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
