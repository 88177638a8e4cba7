import Big from 'big.js';
import {scaleLinear} from 'd3-scale';

/** The number of intervals for which d3 rounds the ends of an axis. */
const ROUNDING_INTERVAL_COUNT = 4;
/** An axis spans at least this share of its top value, so that noise looks flat. */
const MIN_SPAN_RATIO = 0.1;
const TICK_UNITS = [
  {size: 1_000_000, suffix: 'M'},
  {size: 1000, suffix: 'k'},
];

export type Scale = (value: number) => number;
type Ticks = [low: number, middle: number, high: number];

/** Returns three evenly spaced round integers that enclose the non-empty `values`. */
export function calculateTicks(values: readonly number[]): Ticks {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(0, max * MIN_SPAN_RATIO - (max - min)) / 2;
  const [low = min, high = max] = scaleLinear()
    .domain([Math.floor(min - padding), Math.ceil(max + padding)])
    .nice(ROUNDING_INTERVAL_COUNT)
    .domain();
  const step = Math.max(1, Math.ceil((high - low) / 2));
  return [low, low + step, low + 2 * step];
}

/** Formats a tick as "500", "12.5k" or, with the `prefix` "$", "-$2M". */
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
