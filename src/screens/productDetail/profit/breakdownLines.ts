import type Big from 'big.js';

import {markApproximation} from '../../../components/product/costText';
import {coversPrice} from '../../../models/pricing/fees';
import {formatMoney} from '../../../models/pricing/money';
import {calculateBreakEvenPrice} from '../../../models/pricing/profit';
import {listOmittedCosts} from '../../../models/pricing/unitCosts';
import {getKnownValue} from '../../../models/product/remoteData';
import type {Verdict} from '../../../models/verdict/verdict';
import {formatCount, toBigOrNull} from '../../../utils/number';

const FEE_LABELS: Record<string, string> = {
  ReferralFee: 'Referral fee',
  FBAFees: 'FBA fulfillment fee',
  VariableClosingFee: 'Closing fee',
  PerItemFee: 'Per-item fee',
};

interface Deduction {
  label: string;
  /** Null when unknown. */
  amount: Big | string | null;
}

/** Lists everything that is subtracted from the sell price. */
export function listDeductions(verdict: Verdict): Deduction[] {
  const {evaluation, inputs, parameters} = verdict;
  const {fees, unitCosts, buyCost} = evaluation;
  const feeDeductions = fees?.lines.map(({type, amount}) => ({
    label: getFeeLabel(type),
    amount,
  })) ?? [{label: 'Amazon fees', amount: null}];
  const channelDeductions =
    inputs.fulfillmentChannel === 'amazon'
      ? listFbaDeductions(verdict)
      : [{label: 'Postage', amount: unitCosts?.postage ?? null}];

  return [
    ...feeDeductions,
    ...channelDeductions,
    {label: 'Prep', amount: parameters.prepCostPerUnit},
    {label: 'Other costs', amount: parameters.miscCostPerUnit},
    {label: 'Buy cost', amount: buyCost},
  ];
}

export function formatBreakEvenPrice({listing, evaluation}: Verdict): string {
  const {currency} = listing.product;
  const {buyCost, totalUnitCosts} = evaluation;
  const feeEstimate = getKnownValue(listing.feeEstimate);
  const price =
    feeEstimate &&
    buyCost &&
    totalUnitCosts &&
    calculateBreakEvenPrice(feeEstimate, buyCost.plus(totalUnitCosts));
  const isExact = !feeEstimate || !price || coversPrice(feeEstimate, price);
  return markApproximation(formatMoney(price, currency), isExact);
}

function listFbaDeductions({
  listing,
  inputs,
  evaluation,
  parameters,
}: Verdict): Deduction[] {
  const {unitCosts} = evaluation;
  const weightLb = toBigOrNull(inputs.weightLb ?? listing.product.weightLb);
  const omittedCosts = listOmittedCosts(listing.product, parameters);

  function getAmount(name: 'storage' | 'placement'): string | null {
    return unitCosts && !omittedCosts.includes(name) ? unitCosts[name] : null;
  }

  return [
    {
      label: weightLb
        ? `Inbound shipping (${weightLb.round(2)} lb)`
        : 'Inbound shipping',
      amount: unitCosts?.inboundShipping ?? null,
    },
    {
      label: `Storage (${formatCount(parameters.storageMonths, 'month')})`,
      amount: getAmount('storage'),
    },
    {label: 'Placement', amount: getAmount('placement')},
  ];
}

/** Names a fee type. Amazon adds types without notice, so an unknown one is split into words. */
function getFeeLabel(feeType: string): string {
  return FEE_LABELS[feeType] ?? feeType.replace(/\B(?=[A-Z][a-z])/g, ' ');
}
