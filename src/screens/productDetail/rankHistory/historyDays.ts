import dayjs from 'dayjs';
import {keyBy, range} from 'es-toolkit';

import {MIN_HISTORY_DAYS} from '../../../models/product/history';
import type {RankHistory} from '../../../types/api';
import {countDaysBetween, getToday} from '../../../utils/calendarDate';

export type HistoryMetric = 'rank' | 'price';

export interface HistoryDay {
  /** For example "Dec 10" or "Today". */
  label: string;
  /** From 0 for the first day to 1 for the last. */
  position: number;
  rank: number | null;
  price: string | null;
}

/**
 * Lists every day of a chart's time axis, oldest first, with null values where
 * there is no snapshot. It starts at the first snapshot, or a week ago if later.
 */
export function listHistoryDays({
  endDate,
  snapshots,
  spanDays,
}: RankHistory): HistoryDay[] {
  const lastIndex = Math.max(spanDays, MIN_HISTORY_DAYS) - 1;
  const snapshotsByAge = keyBy(snapshots, ({date}) =>
    countDaysBetween(date, endDate),
  );

  return range(lastIndex + 1).map(index => {
    const ageDays = lastIndex - index;
    const snapshot = snapshotsByAge[ageDays];
    // `endDate` is a UTC day, which is tomorrow's date on an American evening.
    const isToday = ageDays === 0 && endDate >= getToday();
    return {
      label: isToday
        ? 'Today'
        : dayjs(endDate).subtract(ageDays, 'day').format('MMM D'),
      position: index / lastIndex,
      rank: snapshot?.rank ?? null,
      price: snapshot?.price ?? null,
    };
  });
}
