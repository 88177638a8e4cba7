import {getDateRange, listYears, type Period, splitDateRange} from './periods';

it.each<[Period, string, string]>([
  [{type: 'days', dayCount: 30}, '2027-03-01', '2027-03-30'],
  [{type: 'month', monthsAgo: 0}, '2027-03-01', '2027-03-30'],
  [{type: 'month', monthsAgo: 1}, '2027-02-01', '2027-02-28'],
  [{type: 'year', year: 2027}, '2027-01-01', '2027-03-30'],
  [{type: 'year', year: 2026}, '2026-01-01', '2026-12-31'],
])('on 30 March, %j runs from %s to %s', (period, from, to) => {
  expect(getDateRange(period, '2027-03-30')).toEqual({from, to});
});

it('lists the years back to the first transaction', () => {
  expect(listYears('2025-08-01', '2027-01-08')).toEqual([2027, 2026, 2025]);
});

it('ends the last part of a split range with the range', () => {
  expect(
    splitDateRange({from: '2027-01-01', to: '2027-02-10'}, 'month'),
  ).toEqual([
    {from: '2027-01-01', to: '2027-01-31'},
    {from: '2027-02-01', to: '2027-02-10'},
  ]);
});
