import dayjs from 'dayjs';

import type {RankHistory} from '../../types/api';
import {countDaysBetween, getToday} from '../../utils/calendarDate';
import {formatRank} from '../../utils/number';
import {joinDetails} from '../../utils/text';
import {CURRENCY_SYMBOLS, formatMoney} from '../pricing/money';
import {MIN_HISTORY_DAYS} from '../verdict/marketSignals';

export type HistoryMetric = 'rank' | 'price';

export interface HistoryPoint {
  /** Days since the start of the time axis. */
  dayIndex: number;
  /** From 0 at the start of the time axis to 1 at its end. */
  position: number;
  value: number;
  /** For example "Dec 10 · #23,870". */
  text: string;
}

/** One metric of a `RankHistory`, ready to show. */
export interface HistorySeries {
  averageText: string;
  minText: string;
  maxText: string;
  tickPrefix: string;
  /** The days that have a value, oldest first. */
  points: HistoryPoint[];
  /** True if there are points, but too few for a meaningful average. */
  isLimited: boolean;
  /** The first, middle and last day of the time axis. */
  dayLabels: string[];
}

export function buildHistorySeries(
  history: RankHistory,
  metric: HistoryMetric,
): HistorySeries {
  const {currency, endDate, snapshots, spanDays} = history;
  // The axis starts at the first snapshot, so that a short history is readable.
  const lastDayIndex = Math.max(spanDays, MIN_HISTORY_DAYS) - 1;

  function formatDay(dayIndex: number): string {
    const day = dayjs(endDate).subtract(lastDayIndex - dayIndex, 'day');
    // `endDate` is a UTC day, which is tomorrow's date on an American evening.
    const isToday = dayIndex === lastDayIndex && endDate >= getToday();
    return isToday ? 'Today' : day.format('MMM D');
  }

  const points = snapshots
    .filter(snapshot => snapshot[metric] !== null)
    .map(snapshot => {
      const dayIndex = lastDayIndex - countDaysBetween(snapshot.date, endDate);
      const valueText =
        metric === 'rank'
          ? formatRank(snapshot.rank)
          : formatMoney(snapshot.price, currency);
      return {
        dayIndex,
        position: dayIndex / lastDayIndex,
        value: Number(snapshot[metric]),
        text: joinDetails([formatDay(dayIndex), valueText]),
      };
    });

  return {
    ...formatStatistics(history, metric),
    tickPrefix: metric === 'price' ? CURRENCY_SYMBOLS[currency] : '',
    points,
    isLimited: points.length > 0 && points.length < MIN_HISTORY_DAYS,
    dayLabels: [0, Math.floor(lastDayIndex / 2), lastDayIndex].map(formatDay),
  };
}

/** Splits `points` into runs of consecutive days. */
export function splitAtGaps<Point extends Pick<HistoryPoint, 'dayIndex'>>(
  points: readonly Point[],
): Point[][] {
  const runs: Point[][] = [];
  for (const point of points) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1)?.dayIndex === point.dayIndex - 1) {
      lastRun.push(point);
    } else {
      runs.push([point]);
    }
  }
  return runs;
}

function formatStatistics(history: RankHistory, metric: HistoryMetric) {
  if (metric === 'rank') {
    return {
      averageText: formatRank(history.averageRank),
      minText: formatRank(history.minRank),
      maxText: formatRank(history.maxRank),
    };
  }
  return {
    averageText: formatMoney(history.averagePrice, history.currency),
    minText: formatMoney(history.minPrice, history.currency),
    maxText: formatMoney(history.maxPrice, history.currency),
  };
}
