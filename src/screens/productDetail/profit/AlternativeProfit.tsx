import {markApproximation} from '../../../components/product/costText';
import {LabeledFigure} from '../../../components/ui/LabeledFigure';
import {TrailingFigure} from '../../../components/ui/SummaryRow';
import type {Evaluation} from '../../../models/pricing/evaluation';
import {formatMoney, formatSignedMoney} from '../../../models/pricing/money';
import type {Tone} from '../../../theme/colors';
import type {Currency} from '../../../types/api';
import {formatPercent} from '../../../utils/number';

interface AlternativeProfitProps {
  evaluation: Evaluation;
  currency: Currency;
  hasRoi?: boolean;
}

/** The profit at another price or on the other channel, or "Pay up to" while no cost is entered. */
export function AlternativeProfit({
  evaluation,
  currency,
  hasRoi,
}: AlternativeProfitProps) {
  const {profit, maxShelfPrice, fees} = evaluation;
  if (profit) {
    return (
      <TrailingFigure
        value={markApproximation(
          formatSignedMoney(profit.profitPerUnit, currency),
          fees?.isExact,
        )}
        color={getProfitTone(evaluation)}
        caption={hasRoi ? `${formatPercent(profit.roiPercent)} ROI` : undefined}
      />
    );
  }
  if (maxShelfPrice === null) {
    return null;
  }
  const amountText = formatMoney(maxShelfPrice, currency);
  return (
    <LabeledFigure
      label="up to"
      value={markApproximation(amountText, fees?.isExact)}
    />
  );
}

function getProfitTone({profit, failedThresholds}: Evaluation): Tone {
  if (profit?.profitPerUnit.lt(0)) {
    return 'danger';
  }
  return failedThresholds.some(threshold => threshold !== 'maxRank')
    ? 'warning'
    : 'success';
}
