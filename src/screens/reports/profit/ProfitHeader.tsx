import Big from 'big.js';

import {HeaderBarChart} from '../../../components/chart/HeaderBarChart';
import {HeaderFigures} from '../../../components/ui/screen/HeaderFigures';
import {formatMoney} from '../../../models/pricing/money';
import {calculatePercent} from '../../../models/pricing/profit';
import type {Period} from '../../../models/sales/periods';
import {buildProfitBars, getBarUnit} from '../../../models/sales/profitReport';
import type {PeriodSummary} from '../../../models/sales/salesOverview';
import {isToday} from '../../../utils/calendarDate';
import {formatNumber, formatPercent} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import {ChartHeaderPlaceholder} from '../components/ChartHeaderPlaceholder';
import {formatBarDate, formatProfitLabel} from './profitText';

interface ProfitHeaderProps {
  period: Period;
  summary: PeriodSummary | undefined;
  hasFailed: boolean;
  onPeriodPress: () => void;
}

export function ProfitHeader({
  period,
  summary,
  hasFailed,
  onPeriodPress,
}: ProfitHeaderProps) {
  const figure = {
    label: formatProfitLabel(period, summary),
    onPress: onPeriodPress,
  };
  if (!summary) {
    return hasFailed ? (
      <HeaderFigures main={{...figure, value: '—'}} />
    ) : (
      <ChartHeaderPlaceholder {...figure} />
    );
  }
  const {profit, costedSales, currency} = summary;
  const buyCost = new Big(costedSales.buyCost);
  // Refunds of earlier sales can make the period's buy cost negative.
  const roiPercent = buyCost.gt(0)
    ? calculatePercent(new Big(profit), buyCost)
    : null;
  return (
    <>
      <HeaderFigures
        main={{...figure, value: formatMoney(profit, currency)}}
        others={[
          {label: 'Units', value: formatNumber(costedSales.unitCount)},
          {label: 'ROI', value: formatPercent(roiPercent)},
        ]}
      />
      {summary.days.length > 0 && (
        <ProfitChart key={summary.from} summary={summary} />
      )}
    </>
  );
}

function ProfitChart({summary}: {summary: PeriodSummary}) {
  const unit = getBarUnit(summary);
  const bars = buildProfitBars(summary).map(({from, profit}) => ({
    value: profit.toNumber(),
    text: joinDetails([
      formatBarDate(from, unit),
      formatMoney(profit, summary.currency),
    ]),
  }));
  return (
    <HeaderBarChart
      label={`Profit by ${unit}`}
      bars={bars}
      startLabel={formatBarDate(summary.from, 'day')}
      endLabel={
        isToday(summary.to) ? 'Today' : formatBarDate(summary.to, 'day')
      }
    />
  );
}
