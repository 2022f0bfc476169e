import { canKeepSpeedChange, findSpeedChanges } from '@/domain/history/speedChanges';
import { calculateSplits } from '@/domain/history/splits';
import { calculateStepResults } from '@/domain/history/stepResults';
import { buildTreadmillTimeline } from '@/domain/history/timeline';
import { loadTrainingSpeeds } from '@/services/plan/loadTrainingSpeeds';
import { selectWorkout } from '@/storage/plannedWorkoutRepository';
import { selectProfile } from '@/storage/profileRepository';
import { selectSegments, selectStepRows } from '@/storage/runDetailRepository';
import { selectFinishedRun } from '@/storage/runRepository';
import { selectTrackSummary } from '@/storage/trackSummaryRepository';

import { loadPersonalRecords } from './loadPersonalRecords';

/**
 * @typedef {object} RunSummary
 * @property {object} run See selectFinishedRun.
 * @property {object|null} workout The matched workout. This run completed it if its runId is run.id.
 * @property {object[]} splits In the profile's units; see calculateSplits.
 * @property {object[]} stepResults Empty without guidance; see calculateStepResults.
 * @property {object[]} segments As entered, whatever the corrected distance. Empty outdoors.
 * @property {object[]} speedChanges Those that the runner can still keep; see findSpeedChanges.
 * @property {import('@/domain/route').RoutePoint[]} route Empty on a treadmill.
 * @property {import('./loadPersonalRecords').PersonalRecord[]} records Those that this run holds.
 */

async function loadTreadmillDetails(connection, { run, stepRows, units }) {
  const { plannedSteps, workoutType } = run;
  const segments = await selectSegments(connection, run.id);
  const trainingSpeeds = await loadTrainingSpeeds(connection);
  const speedChanges = findSpeedChanges({ plannedSteps, stepRows, segments }).filter((change) =>
    canKeepSpeedChange(change, { trainingSpeeds, workoutType, units }),
  );
  return { timeline: buildTreadmillTimeline(run, segments), route: [], segments, speedChanges };
}

async function loadOutdoorDetails(connection, { run }) {
  const { timeline, route } = await selectTrackSummary(connection, run.id);
  return { timeline, route, segments: [], speedChanges: [] };
}

/** @returns {Promise<RunSummary|null>} Null unless runId is a finished run. */
export async function loadRunSummary(connection, runId) {
  const run = await selectFinishedRun(connection, runId);
  if (!run) return null;

  const { units } = await selectProfile(connection);
  const stepRows = await selectStepRows(connection, runId);
  const loadDetails = run.mode === 'treadmill' ? loadTreadmillDetails : loadOutdoorDetails;
  const { timeline, ...details } = await loadDetails(connection, { run, stepRows, units });
  const records = await loadPersonalRecords(connection);
  return {
    run,
    workout: await selectWorkout(connection, run.plannedWorkoutId),
    splits: calculateSplits(timeline, units),
    stepResults: calculateStepResults({ plannedSteps: run.plannedSteps, stepRows, timeline }),
    records: records.filter((record) => record.runId === runId),
    ...details,
  };
}
