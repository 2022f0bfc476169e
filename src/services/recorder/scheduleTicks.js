import { MS_PER_SECOND } from '@/domain/units';

/**
 * Calls onTick once a second while `store` holds a run. Ticks are aligned with the run's whole
 * seconds, because a drifting interval would make the displayed time skip one now and then.
 */
export function scheduleTicks({ store, clock, onTick }) {
  let cancelTimeout = null;

  function scheduleNextTick() {
    cancelTimeout?.();
    const { run } = store.getState();
    if (!run) return;
    const fractionMs = run.state === 'active' ? run.elapsedMs % MS_PER_SECOND : 0;
    cancelTimeout = clock.startTimeout(handleTimeout, MS_PER_SECOND - fractionMs);
  }

  function handleTimeout() {
    // A tick of a paused run does not update the store.
    scheduleNextTick();
    return onTick();
  }

  store.subscribe(scheduleNextTick);
}
