import fc from 'fast-check';

import {calculateTicks, findNearestIndex, formatTick} from './chartScale';

describe('calculateTicks', () => {
  it.each([
    {
      values: [29_132, 64_722],
      expected: [20_000, 45_000, 70_000],
    },
    {values: [0, 1113.58], expected: [0, 600, 1200]},
    {values: [0, 400], expected: [0, 200, 400]},
  ])('encloses $values in round steps', ({values, expected}) => {
    expect(calculateTicks(values)).toEqual(expected);
  });

  it('encloses a loss and a profit', () => {
    expect(calculateTicks([-30, 120])).toEqual([-50, 50, 150]);
  });

  it('extends to both sides of a single value', () => {
    expect(calculateTicks([1000])).toEqual([940, 1000, 1060]);
  });

  it('does not magnify a small change', () => {
    expect(calculateTicks([999, 1001])).toEqual([940, 1000, 1060]);
  });

  it('never steps by less than one', () => {
    expect(calculateTicks([1, 2])).toEqual([1, 2, 3]);
  });

  it('returns an interval when every value is zero', () => {
    expect(calculateTicks([0, 0])).toEqual([0, 1, 2]);
  });

  it('encloses any values', () => {
    const amounts = fc.array(
      fc.integer().map(cents => cents / 100),
      {minLength: 1},
    );

    fc.assert(
      fc.property(amounts, values => {
        const ticks = calculateTicks(values);

        expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
      }),
      {seed: 1},
    );
  });
});

describe('formatTick', () => {
  it.each([
    [0, '', '0'],
    [950, '', '950'],
    [1050, '', '1.05k'],
    [20_000, '', '20k'],
    [12_500_000, '', '12.5M'],
    [26, 'CA$', 'CA$26'],
    [-1500, '$', '-$1.5k'],
  ])('formats %d with the prefix "%s" as %s', (tick, prefix, expected) => {
    expect(formatTick(tick, prefix)).toBe(expected);
  });
});

describe('findNearestIndex', () => {
  it.each([
    {target: -5, expected: 0},
    {target: 54, expected: 1},
    {target: 56, expected: 2},
    {target: 500, expected: 2},
  ])('returns $expected for the target $target', ({target, expected}) => {
    expect(findNearestIndex([0, 10, 100], target)).toBe(expected);
  });
});
