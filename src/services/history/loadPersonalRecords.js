import { getRecordDistances } from '@/domain/history/records';
import { selectFastestEffort } from '@/storage/bestEffortRepository';
import { selectProfile } from '@/storage/profileRepository';
import { selectLongestRun } from '@/storage/runStatisticsRepository';

/**
 * @typedef {object} PersonalRecord
 * @property {'kilometre'|'mile'|'fiveK'|'tenK'|'half'|'full'|'longest'} name
 * @property {number} runId
 * @property {string} localDate
 * @property {number} distanceM
 * @property {number} durationSec
 */

/** @returns {Promise<PersonalRecord[]>} The timed records, shortest first, then the longest run. */
export async function loadPersonalRecords(connection) {
  const longestRun = await selectLongestRun(connection);
  if (!longestRun) return [];

  const { units } = await selectProfile(connection);
  const timedRecords = [];
  for (const { name, distanceM } of getRecordDistances(units)) {
    const effort = await selectFastestEffort(connection, distanceM);
    if (effort) timedRecords.push({ name, ...effort });
  }
  return [...timedRecords, { name: 'longest', ...longestRun }];
}
