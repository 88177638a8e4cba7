import type {IconName} from '../../../components/ui/Icon';
import {formatMoney} from '../../../models/pricing/money';
import {getMaxRank, type Threshold} from '../../../models/pricing/thresholds';
import type {Verdict} from '../../../models/verdict/verdict';
import type {Tone} from '../../../theme/colors';
import {formatNumber} from '../../../utils/number';

interface ThresholdStatus {
  tone: Tone;
  icon: IconName;
  text: string;
}

/** Returns the profit card's color and heading: green if every threshold is met, amber if one fails. */
export function getThresholdStatus({evaluation}: Verdict): ThresholdStatus {
  const {profit, maxShelfPrice, failedThresholds} = evaluation;
  if (failedThresholds.length > 0) {
    const text = `Misses ${failedThresholds.length} of your targets`;
    return {tone: 'warning', icon: 'alert-circle-outline', text};
  }
  if (profit) {
    return {tone: 'success', icon: 'checkmark', text: 'Meets your targets'};
  }
  if (maxShelfPrice?.eq(0)) {
    const text = 'No cost meets your targets';
    return {tone: 'warning', icon: 'alert-circle-outline', text};
  }
  return {tone: 'neutral', icon: 'calculator-outline', text: 'Your profit'};
}

/** Names the first missing figure that the profit needs. */
export function describeMissingFigure({evaluation, inputs}: Verdict): string {
  if (evaluation.sellPrice === null) {
    return 'Enter a sell price';
  }
  if (evaluation.fees === null) {
    return 'fees unavailable';
  }
  if (evaluation.totalUnitCosts === null) {
    return inputs.fulfillmentChannel === 'amazon'
      ? 'Enter the weight'
      : 'Enter the postage';
  }
  return 'Enter your cost';
}

export function describeFailedThreshold(
  threshold: Threshold,
  {listing: {product}, parameters}: Verdict,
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
