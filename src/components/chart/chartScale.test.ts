import fc from 'fast-check';

import {
  calculateTicks,
  createLinearScale,
  findNearestIndex,
  formatTick,
} from './chartScale';

describe('createLinearScale', () => {
  it('maps a value proportionally', () => {
    expect(createLinearScale([10, 50], [0, 200])(20)).toBe(50);
  });

  it('maps onto a descending range', () => {
    expect(createLinearScale([10, 50], [200, 0])(20)).toBe(150);
  });
});

describe('calculateTicks', () => {
  it.each([
    {
      values: [29_132, 64_722],
      expected: [20_000, 30_000, 40_000, 50_000, 60_000, 70_000],
    },
    {values: [0, 1113.58], expected: [0, 500, 1000, 1500]},
    {values: [0, 400], expected: [0, 100, 200, 300, 400]},
  ])('encloses $values in round steps', ({values, expected}) => {
    expect(calculateTicks(values)).toEqual(expected);
  });

  it('puts a tick at zero between a loss and a profit', () => {
    expect(calculateTicks([-30, 120])).toEqual([-50, 0, 50, 100, 150]);
  });

  it('extends to both sides of a single value', () => {
    expect(calculateTicks([1000])).toEqual([950, 1000, 1050]);
  });

  it('does not magnify a small change', () => {
    expect(calculateTicks([999, 1001])).toEqual([900, 950, 1000, 1050, 1100]);
  });

  it('never steps by less than one', () => {
    expect(calculateTicks([1, 2])).toEqual([1, 2]);
  });

  it('returns an interval when every value is zero', () => {
    expect(calculateTicks([0, 0])).toEqual([0, 1]);
  });

  it('encloses any values in at most six ticks', () => {
    const amounts = fc.array(
      fc.integer().map(cents => cents / 100),
      {minLength: 1},
    );

    fc.assert(
      fc.property(amounts, values => {
        const ticks = calculateTicks(values);

        expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
        expect(ticks.length).toBeLessThanOrEqual(6);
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
