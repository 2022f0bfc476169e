// The forms validate their input first, so an error thrown here indicates a defect in the caller.

import { toLocalDate } from '@/domain/calendar';
import {
  buildPastRun,
  correctRunDistance,
  findMinDurationSec,
  findTotalsError,
  truncateRun,
} from '@/domain/history/runEdits';
import { propagateRunChange } from '@/services/propagateRunChange';
import { selectSegments, truncateRunDetails } from '@/storage/runDetailRepository';
import {
  deleteRunRow,
  insertPastRun,
  selectFinishedRun,
  updateRunTotals,
} from '@/storage/runRepository';
import { selectWeightOnDate } from '@/storage/weighInRepository';

function assertValidTotals({ distanceM, durationSec }) {
  const errorCode = findTotalsError({ distanceM, durationSec });
  if (errorCode) {
    throw new RangeError(`distanceM ${distanceM} in durationSec ${durationSec} is ${errorCode}`);
  }
}

async function loadTreadmillRun(transaction, runId) {
  const run = await selectFinishedRun(transaction, runId);
  if (run?.mode !== 'treadmill') {
    throw new RangeError(`runId must identify a finished treadmill run, received ${runId}`);
  }
  return { run, segments: await selectSegments(transaction, runId) };
}

/** `entry` is `{ startedAtMs, durationSec, distanceM, inclinePct }`. Returns the run's id. */
export async function addPastRun(transaction, { entry, nowMs }) {
  if (entry.startedAtMs > nowMs) {
    throw new RangeError(`startedAtMs must be at most ${nowMs}, received ${entry.startedAtMs}`);
  }
  assertValidTotals(entry);
  const localDate = toLocalDate(entry.startedAtMs);
  const weightKg = await selectWeightOnDate(transaction, localDate);
  const runId = await insertPastRun(transaction, buildPastRun({ ...entry, weightKg }));
  await propagateRunChange(transaction, { runId, localDate, today: toLocalDate(nowMs) });
  return runId;
}

export async function editRunDistance(transaction, { runId, distanceM, today }) {
  const { run, segments } = await loadTreadmillRun(transaction, runId);
  const totals = correctRunDistance(run, segments, distanceM);
  assertValidTotals(totals);
  await updateRunTotals(transaction, runId, totals);
  await propagateRunChange(transaction, { runId, localDate: run.localDate, today });
}

export async function shortenRun(transaction, { runId, durationSec, today }) {
  const { run, segments } = await loadTreadmillRun(transaction, runId);
  const minDurationSec = findMinDurationSec(run, segments);
  if (durationSec < minDurationSec || durationSec > run.durationSec) {
    throw new RangeError(
      `durationSec must be between ${minDurationSec} and ${run.durationSec}, received ${durationSec}`,
    );
  }
  await updateRunTotals(transaction, runId, truncateRun(run, segments, durationSec));
  await truncateRunDetails(transaction, runId, durationSec);
  await propagateRunChange(transaction, { runId, localDate: run.localDate, today });
}

/** Does nothing when the run is already deleted. */
export async function deleteRun(transaction, { runId, today }) {
  const run = await selectFinishedRun(transaction, runId);
  if (!run) return;
  await deleteRunRow(transaction, runId);
  await propagateRunChange(transaction, { runId, localDate: run.localDate, today });
}
