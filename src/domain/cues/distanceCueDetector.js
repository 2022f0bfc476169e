import { getUnitLengthM, MS_PER_SECOND } from '@/domain/units';

// Distances compare in whole metres, as on screen, where 1,609 m reads 1.00 mi.
function countWholeUnits(distanceM, units) {
  return Math.floor((Math.round(distanceM) + 0.5) / getUnitLengthM(units));
}

function interpolateDurationSec(fromRun, toRun, distanceM) {
  const fraction = (distanceM - fromRun.distanceM) / (toRun.distanceM - fromRun.distanceM);
  return (fromRun.elapsedMs + fraction * (toRun.elapsedMs - fromRun.elapsedMs)) / MS_PER_SECOND;
}

/**
 * Returns a function that takes each successive state of the live run and returns
 * `{ unitCount, durationSec }` when it passes a whole kilometre or mile, otherwise null. After a
 * gap, that is the latest whole unit and the time at which it was passed.
 */
export function createDistanceCueDetector() {
  // Not the previous state, because distanceM can fall slightly when two speed changes merge.
  let furthestRun = null;

  return function detectDistanceCue(run, units) {
    const fromRun = furthestRun;
    // A run's first state is only the baseline, so a restored run repeats no cue.
    if (run === null || fromRun === null) {
      furthestRun = run;
      return null;
    }
    if (run.distanceM < fromRun.distanceM) return null;

    furthestRun = run;
    const unitCount = countWholeUnits(run.distanceM, units);
    if (unitCount === countWholeUnits(fromRun.distanceM, units)) return null;
    const durationSec = interpolateDurationSec(fromRun, run, unitCount * getUnitLengthM(units));
    return { unitCount, durationSec };
  };
}
