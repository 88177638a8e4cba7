import {formatShortRank} from './number';

it.each([
  [99_999, '#99,999'],
  [100_000, '#100k'],
  [171_625, '#172k'],
  [999_600, '#1M'],
  [12_345_678, '#12.3M'],
])('formatShortRank formats %i as %s', (rank, expectedText) => {
  expect(formatShortRank(rank)).toBe(expectedText);
});
