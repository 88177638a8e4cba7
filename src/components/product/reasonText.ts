import {upperFirst} from 'es-toolkit';

import {formatMoney} from '../../models/pricing/money';
import type {PartName} from '../../models/product/listingParts';
import type {
  DataProblem,
  PriceSpikeReason,
  VerdictReason,
} from '../../models/verdict/reason';
import type {Currency} from '../../types/api';
import {formatNumber, formatPercent} from '../../utils/number';
import {getProfitBasis} from './costText';
import {FIXED_REASON_TEXT, type ReasonText} from './fixedReasonText';

const PART_LABELS: Record<PartName, string> = {
  price: 'price',
  feeEstimate: 'fees',
  offers: 'offers',
  restriction: 'restrictions',
  eligibility: 'FBA eligibility',
};

/** Returns the icon, wording and action of `reason`. */
export function describeReason(
  reason: VerdictReason,
  currency: Currency,
): ReasonText {
  switch (reason.code) {
    case 'restricted':
      return {
        icon: 'ban-outline',
        text: reason.explanation ?? "Your account can't sell this",
        shortText: "You can't sell this",
      };
    case 'fbaIneligible':
      return {
        icon: 'ban-outline',
        text: "FBA won't accept this item",
        shortText: "FBA won't take it",
        explanation: reason.explanations.join(' ') || undefined,
        action: 'selfShip',
      };
    case 'rankTooHigh':
      return {
        icon: 'flag-outline',
        text: `Rank is over your ${formatNumber(reason.maxRank)} limit`,
        shortText: 'Rank too high',
      };
    case 'profitTooLow':
      return {
        icon: 'cash-outline',
        text: `Makes less than your ${formatMoney(reason.minProfit, currency)} profit target`,
        shortText: 'Profit too low',
      };
    case 'roiTooLow':
      return {
        icon: 'trending-down-outline',
        text: `Returns less than your ${reason.minRoiPercent}% ROI target`,
        shortText: 'ROI too low',
      };
    case 'loading':
    case 'failed':
    case 'outdated':
    case 'notChecked':
      return describeDataProblem(reason.code, reason.parts);
    case 'multipleListings':
      return {
        icon: 'layers-outline',
        text: `${reason.listingCount} listings match this code`,
        shortText: `${reason.listingCount} listings match`,
        action: 'chooseListing',
      };
    case 'unconfirmedPack':
      return {
        icon: 'copy-outline',
        text: `This listing is a pack of ${reason.packSize}`,
        shortText: `Pack of ${reason.packSize}?`,
        action: 'confirmPack',
      };
    case 'priceSpike':
      return describePriceSpike(reason, currency);
    case 'overstocked':
      return {
        icon: 'cube-outline',
        text: `Your stock covers ${formatNumber(reason.coverageDays)} days of sales`,
        shortText: 'You have plenty',
      };
    default:
      return FIXED_REASON_TEXT[reason.code];
  }
}

function describeDataProblem(
  problem: DataProblem,
  parts: PartName[],
): ReasonText {
  const partNames = joinWords(parts.map(part => PART_LABELS[part]));
  switch (problem) {
    case 'loading':
      return {
        icon: 'time-outline',
        // A longer text would wrap, and the page would shift as the parts arrive.
        text:
          parts.length > 1
            ? 'Asking Amazon…'
            : `Asking Amazon for ${partNames}`,
        shortText: 'Asking Amazon',
      };
    case 'failed':
      return {
        icon: 'cloud-offline-outline',
        text: `Couldn't check ${partNames}`,
        shortText: `Couldn't check ${partNames}`,
        action: 'retry',
      };
    case 'outdated':
      return {
        icon: 'time-outline',
        text: `${upperFirst(partNames)} last checked over a day ago`,
        shortText: 'Over a day old',
        action: 'retry',
      };
    case 'notChecked':
      return {
        icon: 'help-circle-outline',
        text: `Not checked yet: ${partNames}`,
        shortText: 'Not checked yet',
        action: 'retry',
      };
  }
}

function describePriceSpike(
  reason: PriceSpikeReason,
  currency: Currency,
): ReasonText {
  const averagePrice = formatMoney(
    reason.averageEvaluation.sellPrice,
    currency,
  );
  return {
    icon: 'trending-down-outline',
    text: `Price is ${formatPercent(reason.increasePercent)} above its ${averagePrice} average`,
    shortText: 'Price above its average',
    explanation: describeAverageProfit(reason, currency),
    explanationIcon: 'calculator-outline',
  };
}

function describeAverageProfit(
  {averageEvaluation}: PriceSpikeReason,
  currency: Currency,
): string | undefined {
  const {profit, maxShelfPrice, fees, costAdjustment} = averageEvaluation;
  const about = fees?.isExact ? '' : 'about ';
  if (profit) {
    const verb = profit.profitPerUnit.lt(0) ? 'lose' : 'make';
    const amount = formatMoney(profit.profitPerUnit.abs(), currency);
    return `At that average you'd ${verb} ${about}${amount} ${getProfitBasis(costAdjustment)}`;
  }
  if (maxShelfPrice === null) {
    return undefined;
  }
  return maxShelfPrice.gt(0)
    ? `At that average, pay up to ${about}${formatMoney(maxShelfPrice, currency)}`
    : 'At that average no cost meets your targets';
}

/** For example "price, fees and offers". */
function joinWords(words: string[]): string {
  return [words.slice(0, -1).join(', '), words.at(-1)]
    .filter(Boolean)
    .join(' and ');
}
