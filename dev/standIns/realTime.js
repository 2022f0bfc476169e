import { Mutex } from 'async-mutex';

const POLL_INTERVAL_MS = 100;

/**
 * Passes the real time that elapses on to `advanceClock(durationMs)`. Returns a function that runs
 * an operation with real time suspended, so that a control moves the clock by exactly its argument.
 */
export function followRealTime(advanceClock) {
  const mutex = new Mutex();
  let previousRealMs = Date.now();

  function advanceByElapsedTime() {
    const elapsedMs = Math.max(0, Date.now() - previousRealMs);
    previousRealMs += elapsedMs;
    return advanceClock(elapsedMs);
  }

  setInterval(() => mutex.runExclusive(advanceByElapsedTime), POLL_INTERVAL_MS);

  return function runOutsideRealTime(operation) {
    return mutex.runExclusive(async () => {
      await operation();
      previousRealMs = Date.now();
    });
  };
}
