import {formatShortDate, formatTimestamp} from './calendarDate';

describe('formatShortDate on 2027-01-08', () => {
  it.each([
    ['2027-01-08', 'Today'],
    ['2027-03-01', 'Mar 1'],
    ['2026-12-31', 'Dec 31, 2026'],
  ])('shows %s as %s', (date, expectedText) => {
    expect(formatShortDate(date)).toBe(expectedText);
  });
});

describe('formatTimestamp on 2027-01-08', () => {
  it.each([
    [new Date(2027, 0, 8, 9, 38), '9:38 AM'],
    [new Date(2027, 0, 7, 23, 0), 'Jan 7, 11:00 PM'],
  ])('shows %s as %s', (date, expectedText) => {
    expect(formatTimestamp(date.toISOString())).toBe(expectedText);
  });
});
