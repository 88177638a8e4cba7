// React Native defines this global, but its types do not declare it.
declare const performance: {now: () => number};

/**
 * Returns how long the phone has been awake since it started. Setting the clock
 * does not affect it, so the time between two calls is at least their difference.
 */
export function getUptimeMs(): number {
  return Math.round(performance.now());
}
