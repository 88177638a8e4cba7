import {calculateClockOffset} from './serverClock';

it.each([
  ['keeps an offset that the sample allows', 4000, 4000],
  ['raises an offset that is too low', 0, 3000],
  ['lowers an offset that is too high', 9000, 5000],
])('%s', (_description, previousOffsetMs, expectedOffsetMs) => {
  const sample = {sentAtMs: 1000, serverTimeMs: 6000, receivedAtMs: 3000};

  expect(calculateClockOffset(previousOffsetMs, sample)).toBe(expectedOffsetMs);
});
