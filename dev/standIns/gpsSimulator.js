import { calculateDistanceM } from '@/domain/speed';
import { MS_PER_SECOND } from '@/domain/units';

import { createLoopTraversal } from './simulatedLoop';

const FIX_INTERVAL_MS = 1000;
const DEFAULT_SPEED_KMH = 10;

/** Moves the clock and, like a receiver, delivers a fix each second whether or not timers fire. */
export function createGpsSimulator({ clock, location }, speedKmh = DEFAULT_SPEED_KMH) {
  const moveAlongLoop = createLoopTraversal();
  const distancePerFixM = calculateDistanceM(speedKmh, FIX_INTERVAL_MS / MS_PER_SECOND);
  let isEnabled = true;
  let nextFixDelayMs = FIX_INTERVAL_MS;

  async function advanceClock(durationMs) {
    let remainingMs = durationMs;
    while (isEnabled && location.isUpdating() && remainingMs >= nextFixDelayMs) {
      await clock.advance(nextFixDelayMs);
      remainingMs -= nextFixDelayMs;
      nextFixDelayMs = FIX_INTERVAL_MS;
      const position = moveAlongLoop(distancePerFixM);
      await location.deliverFixes([{ ...position, timestampMs: clock.getTimeMs() }]);
    }
    nextFixDelayMs = Math.max(0, nextFixDelayMs - remainingMs);
    await clock.advance(remainingMs);
  }

  return {
    advanceClock,
    setEnabled(isNowEnabled) {
      isEnabled = isNowEnabled;
    },
  };
}
