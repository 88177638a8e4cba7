import dayjs, {type Dayjs} from 'dayjs';
import {range} from 'es-toolkit';

import {toCalendarDate} from '../../utils/calendarDate';
import {type DateRange, RECENT_DAY_COUNT} from './salesOverview';

export type Period =
  | {type: 'days'; dayCount: number}
  | {type: 'month'; monthsAgo: 0 | 1}
  | {type: 'year'; year: number};

export const RECENT_PERIOD: Period = {type: 'days', dayCount: RECENT_DAY_COUNT};

/** Lists the periods to choose from, with each year since `firstDate`. */
export function listPeriods(firstDate: string, today: string): Period[] {
  return [
    {type: 'days', dayCount: 7},
    RECENT_PERIOD,
    {type: 'days', dayCount: 90},
    {type: 'month', monthsAgo: 0},
    {type: 'month', monthsAgo: 1},
    ...listYears(firstDate, today).map<Period>(year => ({type: 'year', year})),
  ];
}

/** Lists the years from `today` back to `firstDate`. */
export function listYears(firstDate: string, today: string): number[] {
  return range(dayjs(today).year(), dayjs(firstDate).year() - 1, -1);
}

/** Returns the dates of `period`, which never end after `today`. */
export function getDateRange(period: Period, today: string): DateRange {
  switch (period.type) {
    case 'days':
      return {
        from: toCalendarDate(dayjs(today).subtract(period.dayCount - 1, 'day')),
        to: today,
      };
    case 'month':
      return getCalendarRange(
        dayjs(today).subtract(period.monthsAgo, 'month'),
        'month',
        today,
      );
    case 'year':
      return getCalendarRange(dayjs(today).year(period.year), 'year', today);
  }
}

/** Splits `dateRange` into consecutive ranges of one `unit`. The last can be shorter. */
export function splitDateRange(
  {from, to}: DateRange,
  unit: 'day' | 'week' | 'month',
): DateRange[] {
  return range(dayjs(to).diff(from, unit) + 1).map(index => {
    const start = dayjs(from).add(index, unit);
    const end = toCalendarDate(start.add(1, unit).subtract(1, 'day'));
    return {from: toCalendarDate(start), to: end < to ? end : to};
  });
}

function getCalendarRange(
  day: Dayjs,
  unit: 'month' | 'year',
  today: string,
): DateRange {
  const end = toCalendarDate(day.endOf(unit));
  return {
    from: toCalendarDate(day.startOf(unit)),
    to: end < today ? end : today,
  };
}
