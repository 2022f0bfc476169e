/**
 * Adds 5 km in 30 minutes at 0%, unless `entry` says otherwise, and returns the run's id.
 * startedAt is a local date and time, such as '2027-03-14T09:00'; the default is now.
 */
export function addPastRun({ platform, services }, { startedAt, ...entry } = {}) {
  return services.history.addPastRun({
    startedAtMs: startedAt ? new Date(startedAt).getTime() : platform.clock.getTimeMs(),
    durationSec: 1800,
    distanceM: 5000,
    inclinePct: 0,
    ...entry,
  });
}
