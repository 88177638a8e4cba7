import Big from 'big.js';

import type {IconName} from '../../../components/ui/Icon';
import {formatMoney} from '../../../models/pricing/money';
import {getMaxRank, type Threshold} from '../../../models/pricing/thresholds';
import type {Tone} from '../../../theme/colors';
import {formatNumber, formatPercent} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import type {ProfitCalculator} from './useProfitForm';

interface Headline {
  tone: Tone;
  icon: IconName;
  text: string;
}

/** True while "Pay up to" is the card's main figure, before a cost is typed. */
export function isMaxPriceFeatured({evaluation}: ProfitCalculator): boolean {
  const {profit, maxShelfPrice, failedThresholds} = evaluation;
  return (
    profit === null &&
    failedThresholds.length === 0 &&
    Boolean(maxShelfPrice?.gt(0))
  );
}

export function getHeadline(calculator: ProfitCalculator): Headline {
  const {profit, maxShelfPrice, failedThresholds} = calculator.evaluation;
  if (failedThresholds.length > 0) {
    const text = `Misses ${failedThresholds.length} of your targets`;
    return {tone: 'warning', icon: 'alert-circle', text};
  }
  if (profit) {
    return {
      tone: 'success',
      icon: 'checkmark-circle',
      text: 'Meets your targets',
    };
  }
  if (maxShelfPrice?.eq(0)) {
    return {
      tone: 'warning',
      icon: 'alert-circle',
      text: 'No cost meets your targets',
    };
  }
  if (maxShelfPrice || calculator.isLoading) {
    return {tone: 'accent', icon: 'pricetag', text: 'Pay up to'};
  }
  return {tone: 'neutral', icon: 'help-circle', text: 'No profit figure'};
}

export function getUnitName({figures}: ProfitCalculator): string {
  return figures.unitsPerListing > 1 ? 'pack' : 'unit';
}

export function getFigureCaption(calculator: ProfitCalculator): string {
  const {evaluation, feeState, quantity, product} = calculator;
  const {profit} = evaluation;
  const approximation = feeState.fees?.isExact === false && 'approx.';

  if (profit) {
    const unitName = getUnitName(calculator);
    const total = profit.profitPerUnit.times(quantity ?? 1);
    return joinDetails([
      profit.profitPerUnit.lt(0) ? `loss per ${unitName}` : `per ${unitName}`,
      quantity !== null &&
        quantity > 1 &&
        `${formatMoney(total, product.currency)} for ${formatNumber(quantity)}`,
      approximation,
    ]);
  }
  if (calculator.isLoading) {
    return 'Checking price and fees…';
  }
  if (isMaxPriceFeatured(calculator)) {
    return joinDetails(['to meet your targets', approximation]);
  }
  return describeMissingFigure(calculator).caption;
}

/** Says what the profit is waiting for. */
export function describeMissingFigure({
  figures,
  evaluation,
  hasNoOffers,
}: ProfitCalculator) {
  if (figures.sellPrice === null) {
    return {
      text: 'Enter a sell price',
      caption: hasNoOffers
        ? 'or choose another condition'
        : 'to see your profit',
    };
  }
  if (figures.totalFees === null) {
    return {
      text: 'fees unavailable',
      caption: 'You can still add it to a list',
    };
  }
  if (evaluation.unitCosts === null) {
    return {text: 'Enter the weight', caption: 'to work out shipping'};
  }
  return {text: 'Enter your cost', caption: 'to see your profit'};
}

/** A failing ROI is never rounded up to the minimum that it misses. */
export function formatRoi({evaluation, parameters}: ProfitCalculator): string {
  const roiPercent = evaluation.profit?.roiPercent ?? null;
  const {minRoiPercent} = parameters;
  return roiPercent?.lt(minRoiPercent) && roiPercent.round().gte(minRoiPercent)
    ? formatPercent(roiPercent.round(1, Big.roundDown), 1)
    : formatPercent(roiPercent);
}

export function describeFailure(
  threshold: Threshold,
  {product, parameters}: ProfitCalculator,
): string {
  switch (threshold) {
    case 'minProfit':
      return `Profit is under your ${formatMoney(parameters.minProfit, product.currency)} minimum`;
    case 'minRoi':
      return `ROI is under your ${parameters.minRoiPercent}% minimum`;
    case 'maxRank': {
      const maxRank = formatNumber(getMaxRank(product, parameters));
      return product.currentRank === null
        ? `No rank to compare with your ${maxRank} maximum`
        : `Rank is over your ${maxRank} maximum`;
    }
  }
}
