import {memo} from 'react';

import {LineChart, type LineSeries} from '../../../components/chart/LineChart';
import {CURRENCY_SYMBOLS, formatMoney} from '../../../models/pricing/money';
import type {Currency, RankHistory} from '../../../types/api';
import {formatRank} from '../../../utils/number';
import {joinDetails} from '../../../utils/text';
import {
  type HistoryDay,
  type HistoryMetric,
  listHistoryDays,
} from './historyDays';

export const METRIC_COLORS = {rank: 'accent', price: 'success'} as const;

interface HistoryChartProps {
  history: RankHistory;
  /** Both metrics are drawn if this is omitted. */
  metric?: HistoryMetric;
}

/** Charts a `RankHistory`. It is memoized, because Product Detail renders on every keystroke. */
export const HistoryChart = memo(({history, metric}: HistoryChartProps) => {
  const {currency} = history;
  const days = listHistoryDays(history);
  const seriesByMetric: Record<HistoryMetric, LineSeries> = {
    rank: {
      values: days.map(day => day.rank),
      color: METRIC_COLORS.rank,
      shape: 'area',
      tickPrefix: '',
      isInverted: true,
    },
    price: {
      values: days.map(({price}) => (price === null ? null : Number(price))),
      color: METRIC_COLORS.price,
      shape: 'step',
      tickPrefix: CURRENCY_SYMBOLS[currency],
    },
  };
  const labeledIndexes = [
    0,
    Math.floor((days.length - 1) / 2),
    days.length - 1,
  ];

  return (
    <LineChart
      label="Rank and price by day"
      points={days.map(day => ({
        position: day.position,
        text: describeDay(day, currency),
      }))}
      series={seriesByMetric[metric ?? 'rank']}
      rightSeries={metric ? undefined : seriesByMetric.price}
      xLabels={days
        .filter((_day, index) => labeledIndexes.includes(index))
        .map(day => day.label)}
    />
  );
});

/** For example "Dec 10 · #23,870 · $25.00". */
function describeDay(
  {label, rank, price}: HistoryDay,
  currency: Currency,
): string {
  return joinDetails([
    label,
    formatRank(rank),
    price !== null && formatMoney(price, currency),
  ]);
}
