import {
  findStepEndSec,
  getStep,
  hasCurrentStep,
  overrideStepSpeed,
  startNextStep,
  toStepRow,
} from './guidance';
import { changeSegmentSettings, openNextSegment } from './openSegment';
import { enqueueRows } from './pendingRows';
import { getElapsedSec } from './runTimer';

function setSegmentEnd(recording, endSec) {
  return { ...recording, segment: { ...recording.segment, endSec } };
}

function replaceOpenSegment(recording, segment) {
  const closedSegments = segment.startSec > recording.segment.startSec ? [recording.segment] : [];
  return enqueueRows({ ...recording, segment }, 'segments', closedSegments);
}

/** Ends the current step at endSec and applies the speed of the next step, if there is one. */
export function endTreadmillStep(recording, endSec) {
  const { guidance, segment, weightKg } = recording;
  const ended = {
    ...enqueueRows(setSegmentEnd(recording, endSec), 'steps', [toStepRow(guidance, endSec)]),
    guidance: startNextStep(guidance, segment, endSec),
  };
  if (!hasCurrentStep(ended.guidance)) return ended;
  // Cues announce only the speed, so the treadmill is still at the incline that the runner set.
  const settings = { speedKmh: getStep(ended.guidance).speedKmh, inclinePct: segment.inclinePct };
  return replaceOpenSegment(ended, openNextSegment(ended.segment, settings, weightKg));
}

/** Brings the segments and steps up to the timer, however many steps have ended meanwhile. */
export function advanceTreadmill(recording) {
  const elapsedSec = getElapsedSec(recording.timer);
  const stepEndSec = findStepEndSec(recording.guidance, recording.segment);
  return stepEndSec <= elapsedSec
    ? advanceTreadmill(endTreadmillStep(recording, stepEndSec))
    : setSegmentEnd(recording, elapsedSec);
}

/** Applies the runner's `changes`: speedKmh, inclinePct or both. */
export function changeTreadmillSettings(recording, changes) {
  const { segment, weightKg } = recording;
  const { speedKmh = segment.speedKmh, inclinePct = segment.inclinePct } = changes;
  const isSpeedChanged = speedKmh !== segment.speedKmh;
  if (!isSpeedChanged && inclinePct === segment.inclinePct) return recording;

  const guidance =
    isSpeedChanged && hasCurrentStep(recording.guidance)
      ? overrideStepSpeed(recording.guidance, speedKmh)
      : recording.guidance;
  const changedSegment = changeSegmentSettings(segment, { speedKmh, inclinePct }, weightKg);
  // A merged change applies from the start of the segment, so it can complete a distance step.
  return advanceTreadmill(replaceOpenSegment({ ...recording, guidance }, changedSegment));
}
