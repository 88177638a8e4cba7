import {
  buildDailyHistory,
  buildFlatHistory,
} from '../../../testing/researchFactories';
import {listHistoryDays} from './historyDays';

it('keeps a day with no snapshot as a gap', () => {
  const history = buildDailyHistory([{rank: 10}, null, {rank: 30}]);

  const ranks = listHistoryDays(history).map(day => day.rank);

  expect(ranks.slice(-3)).toEqual([10, null, 30]);
});

it.each([
  [90, 'Oct 11'],
  [1, 'Jan 2'],
])('starts %i days of history at %s', (dayCount, label) => {
  const [firstDay] = listHistoryDays(buildFlatHistory(dayCount));

  expect(firstDay).toMatchObject({label, position: 0});
});

it.each([
  ['UTC is a day ahead of the phone', new Date(2027, 0, 7, 23), 'Today'],
  ['endDate has passed', new Date(2027, 0, 9, 1), 'Jan 8'],
])('labels the last day when %s', (_description, now, label) => {
  jest.setSystemTime(now);

  const lastDay = listHistoryDays(buildFlatHistory(7)).at(-1);

  expect(lastDay).toMatchObject({label, position: 1});
});
