import type Big from 'big.js';

import {formatSignedMoney} from '../../models/pricing/money';
import type {Currency} from '../../types/api';
import {formatPercent} from '../../utils/number';
import {TrailingFigure} from '../ui/SummaryRow';

interface ProfitFigureProps {
  profit: Big;
  roiPercent: Big | null;
  currency: Currency;
  meetsThresholds: boolean;
}

/** A row's profit over its ROI. */
export function ProfitFigure({
  profit,
  roiPercent,
  currency,
  meetsThresholds,
}: ProfitFigureProps) {
  const failureColor = profit.lt(0) ? 'danger' : 'warning';
  return (
    <TrailingFigure
      value={formatSignedMoney(profit, currency)}
      caption={`${formatPercent(roiPercent)} ROI`}
      color={meetsThresholds ? 'success' : failureColor}
    />
  );
}
