// A calendar date is a "YYYY-MM-DD" string in the phone's time zone. It never
// passes through UTC, which would move it by a day in the evening.
import dayjs, {type Dayjs} from 'dayjs';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

export function toCalendarDate(date: Date | Dayjs): string {
  return dayjs(date).format(CALENDAR_DATE_FORMAT);
}

export function toLocalDate(calendarDate: string): Date {
  return dayjs(calendarDate).toDate();
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

export function isToday(date: string): boolean {
  return dayjs(date).isSame(dayjs(), 'day');
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs(endDate).diff(startDate, 'day');
}

/** Formats a calendar date or a timestamp as "Jan 2, 2027". */
export function formatFullDate(date: string): string {
  return dayjs(date).format('MMM D, YYYY');
}

/** Formats `date` as "Today", as "Jan 6" within this year, or else in full. */
export function formatShortDate(date: string): string {
  const day = dayjs(date);
  if (isToday(date)) {
    return 'Today';
  }
  return day.isSame(dayjs(), 'year')
    ? day.format('MMM D')
    : formatFullDate(date);
}

/** Formats `timestamp` as "9:38 AM" if it is today, or else as "Jan 6, 9:38 AM". */
export function formatTimestamp(timestamp: string): string {
  const time = dayjs(timestamp).format('h:mm A');
  return isToday(timestamp) ? time : `${formatShortDate(timestamp)}, ${time}`;
}
