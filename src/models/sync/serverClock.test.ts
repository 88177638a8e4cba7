import {calculateClockOffset, correctFutureTimestamp} from './serverClock';

it.each([
  ['keeps an offset that the sample allows', 4000, 4000],
  ['raises an offset that is too low', 0, 3000],
  ['lowers an offset that is too high', 9000, 5000],
])('%s', (_description, previousOffsetMs, expectedOffsetMs) => {
  const sample = {sentAtMs: 1000, serverTimeMs: 6000, receivedAtMs: 3000};

  expect(calculateClockOffset(previousOffsetMs, sample)).toBe(expectedOffsetMs);
});

it.each([
  ['shifts a future timestamp by the offset change', '12:30', '11:30'],
  ['keeps a past timestamp', '11:30', '11:30'],
  [
    'keeps a timestamp that the offset change does not explain',
    '15:00',
    '15:00',
  ],
])('%s', (_description, time, expectedTime) => {
  const serverTimeMs = Date.parse('2027-01-02T12:00:00.000Z');

  expect(
    correctFutureTimestamp(
      `2027-01-02T${time}:00.000Z`,
      -3_600_000,
      serverTimeMs,
    ),
  ).toBe(`2027-01-02T${expectedTime}:00.000Z`);
});
