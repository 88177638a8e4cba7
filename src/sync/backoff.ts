/** Creates a retry delay that doubles from `minDelayMs` up to `maxDelayMs`. */
export function createBackoff(minDelayMs: number, maxDelayMs: number) {
  let delayMs = minDelayMs;
  return {
    getDelayMs: () => delayMs,
    increaseDelay(): void {
      delayMs = Math.min(delayMs * 2, maxDelayMs);
    },
    resetDelay(): void {
      delayMs = minDelayMs;
    },
  };
}
