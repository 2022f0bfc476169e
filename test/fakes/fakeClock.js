/** A clock that moves only on request. `advance` awaits each timer callback in due order. */
export function createFakeClock(initialTimeMs) {
  const timers = new Set();
  // Timers follow monotonicMs, as on a phone, so setting the wall clock does not fire them.
  let monotonicMs = 0;
  let wallClockOffsetMs = initialTimeMs;
  let areTimersSuspended = false;

  function startTimer(callback, delayMs, intervalMs) {
    const timer = { callback, dueMs: monotonicMs + delayMs, intervalMs };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  function findDueTimer(endMs) {
    if (areTimersSuspended) return undefined;
    const dueTimers = [...timers].filter((timer) => timer.dueMs <= endMs);
    return dueTimers.sort((first, second) => first.dueMs - second.dueMs)[0];
  }

  async function advance(durationMs) {
    const endMs = monotonicMs + durationMs;
    for (let timer = findDueTimer(endMs); timer; timer = findDueTimer(endMs)) {
      monotonicMs = Math.max(monotonicMs, timer.dueMs);
      if (timer.intervalMs) timer.dueMs = monotonicMs + timer.intervalMs;
      else timers.delete(timer);
      await timer.callback();
    }
    monotonicMs = Math.max(monotonicMs, endMs);
  }

  return {
    getTimeMs: () => wallClockOffsetMs + monotonicMs,
    startTimeout: (callback, delayMs) => startTimer(callback, delayMs),
    startInterval: (callback, intervalMs) => startTimer(callback, intervalMs, intervalMs),

    advance,
    clearTimers: () => timers.clear(),
    setTimeMs(timestampMs) {
      wallClockOffsetMs = timestampMs - monotonicMs;
    },
    setTimersSuspended(isSuspended) {
      areTimersSuspended = isSuspended;
    },
  };
}
