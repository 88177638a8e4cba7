import Big from 'big.js';

const TARGET_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];
/** An axis spans at least this share of its top value, so that noise looks flat. */
const MIN_SPAN_RATIO = 0.1;
const TICK_UNITS = [
  {size: 1_000_000, suffix: 'M'},
  {size: 1000, suffix: 'k'},
];

export type Scale = (value: number) => number;
type Interval = readonly [start: number, end: number];

/** Maps `domain` onto `range`. Either may be descending. */
export function createLinearScale(
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): Scale {
  const slope = (rangeEnd - rangeStart) / (domainEnd - domainStart);
  return value => rangeStart + (value - domainStart) * slope;
}

/**
 * Returns two to six evenly spaced round integers, ascending, that enclose
 * `values`. `values` must not be empty.
 */
export function calculateTicks(values: readonly number[]): number[] {
  const [low, high] = widenInterval(Math.min(...values), Math.max(...values));
  const step = roundUpToStep((high - low) / TARGET_INTERVAL_COUNT);
  const firstMultiple = Math.floor(low / step);
  const intervalCount = Math.max(1, Math.ceil(high / step) - firstMultiple);
  return Array.from(
    {length: intervalCount + 1},
    (_, index) => (firstMultiple + index) * step,
  );
}

/** For example "500", "12.5k" or, with the `prefix` "$", "-$2M". */
export function formatTick(tick: number, prefix = ''): string {
  const magnitude = Math.abs(tick);
  const unit = TICK_UNITS.find(({size}) => magnitude >= size);
  const digits = unit
    ? `${new Big(magnitude).div(unit.size).toString()}${unit.suffix}`
    : magnitude;
  return `${tick < 0 ? '-' : ''}${prefix}${digits}`;
}

/** Returns the index of the first of `positions` that is nearest to `target`. */
export function findNearestIndex(
  positions: readonly number[],
  target: number,
): number {
  const distances = positions.map(position => Math.abs(position - target));
  return distances.indexOf(Math.min(...distances));
}

function widenInterval(min: number, max: number): Interval {
  const padding = Math.max(0, max * MIN_SPAN_RATIO - (max - min)) / 2;
  return [min - padding, max + padding];
}

/** Returns the least of 1, 2, 5, 10, 20, 50… that is at least `minStep`. */
function roundUpToStep(minStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minStep, 1)));
  const multiplier = STEP_MULTIPLIERS.find(
    candidate => candidate * magnitude >= minStep,
  );
  return (multiplier ?? 10) * magnitude;
}
