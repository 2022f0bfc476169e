import { findBestEfforts } from '@/domain/history/records';
import { buildOutdoorTimeline, buildTreadmillTimeline } from '@/domain/history/timeline';
import { summariseTrack } from '@/domain/history/trackSummary';
import { replaceBestEfforts } from '@/storage/bestEffortRepository';
import { selectSegments, selectStepRows, selectTrackPoints } from '@/storage/runDetailRepository';
import { selectFinishedRun } from '@/storage/runRepository';
import { upsertTrackSummary } from '@/storage/trackSummaryRepository';

async function analyseTreadmillRun(transaction, run) {
  const timeline = buildTreadmillTimeline(run, await selectSegments(transaction, run.id));
  await replaceBestEfforts(transaction, run.id, findBestEfforts(timeline));
}

async function analyseOutdoorRun(transaction, run) {
  const trackPoints = await selectTrackPoints(transaction, run.id);
  const stepRows = await selectStepRows(transaction, run.id);
  const timeline = buildOutdoorTimeline(run, trackPoints);
  await replaceBestEfforts(transaction, run.id, findBestEfforts(timeline));
  await upsertTrackSummary(
    transaction,
    run.id,
    summariseTrack({ trackPoints, timeline, stepRows }),
  );
}

/** Rebuilds the rows derived from a run. Those of a deleted run are removed by its foreign keys. */
export async function updateRunAnalysis(transaction, runId) {
  const run = await selectFinishedRun(transaction, runId);
  if (!run) return;
  const analyseRun = run.mode === 'treadmill' ? analyseTreadmillRun : analyseOutdoorRun;
  await analyseRun(transaction, run);
}
