/**
 * Returns a function that runs `task`, never twice at once. Calls made during a
 * run share one further run, so that no trigger is missed.
 */
export function createSerialTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let currentRun: Promise<void> = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    nextRun = null;
    currentRun = task();
    return currentRun;
  }

  return function requestRun() {
    nextRun ??= currentRun.then(startRun, startRun);
    return nextRun;
  };
}
