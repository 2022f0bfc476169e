import { RACE_DISTANCES_M } from '@/domain/raceDistances';
import { calculateDurationSec, SPEED_LIMITS_KMH } from '@/domain/speed';
import { METRES_PER_KM, METRES_PER_MILE } from '@/domain/units';

import { interpolateElapsedSec } from './timeline';

const RECORD_DISTANCES_M = { kilometre: METRES_PER_KM, mile: METRES_PER_MILE, ...RACE_DISTANCES_M };

/** Returns `{ name, distanceM }` of each timed record that is shown in `units`, shortest first. */
export function getRecordDistances(units) {
  const hiddenName = units === 'mi' ? 'kilometre' : 'mile';
  return Object.entries(RECORD_DISTANCES_M)
    .filter(([name]) => name !== hiddenName)
    .map(([name, distanceM]) => ({ name, distanceM }));
}

// The speed is constant between samples, so the fastest window starts or ends on a sample.
function findFastestDurationSec(timeline, windowM) {
  const totalDistanceM = timeline.at(-1).distanceM;
  let fastestSec = Infinity;
  for (const { elapsedSec, distanceM } of timeline) {
    if (distanceM + windowM <= totalDistanceM) {
      const endSec = interpolateElapsedSec(timeline, distanceM + windowM);
      fastestSec = Math.min(fastestSec, endSec - elapsedSec);
    }
    if (distanceM >= windowM) {
      const startSec = interpolateElapsedSec(timeline, distanceM - windowM);
      fastestSec = Math.min(fastestSec, elapsedSec - startSec);
    }
  }
  return fastestSec;
}

// Fixes stamped ahead of the phone's clock add distance but no active time.
function isPlausibleEffort({ distanceM, durationSec }) {
  return durationSec >= Math.floor(calculateDurationSec(distanceM, SPEED_LIMITS_KMH.max));
}

/**
 * Returns `{ distanceM, durationSec }` for each record distance that the run covers, compared in
 * whole metres. durationSec is rounded, so that a record only falls to a visibly faster time.
 */
export function findBestEfforts(timeline) {
  const totalDistanceM = timeline.at(-1).distanceM;
  return Object.values(RECORD_DISTANCES_M)
    .filter((distanceM) => Math.round(distanceM) <= Math.round(totalDistanceM))
    .map((distanceM) => {
      const windowM = Math.min(distanceM, totalDistanceM);
      return { distanceM, durationSec: Math.round(findFastestDurationSec(timeline, windowM)) };
    })
    .filter(isPlausibleEffort);
}
