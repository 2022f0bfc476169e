/**
 * @typedef {object} Track
 * @property {import('./gpsFilter').GpsFilter} filter
 * @property {object} calorieWindow See outdoorMetrics.js.
 * @property {object[]} speedSamples
 */

import { filterFix, getAddedPoints, INITIAL_GPS_FILTER, selectUsableFixes } from './gpsFilter';
import { correctStepStart, findStepEndSec, startNextStep, toStepRow } from './guidance';
import {
  advanceCalorieWindow,
  appendSpeedSample,
  closeCalorieWindow,
  createLeg,
  INITIAL_CALORIE_WINDOW,
} from './outdoorMetrics';
import { enqueueRows } from './pendingRows';
import { advanceTimer, getElapsedMs } from './runTimer';

export const INITIAL_TRACK = {
  filter: INITIAL_GPS_FILTER,
  calorieWindow: INITIAL_CALORIE_WINDOW,
  speedSamples: [],
};

function getCurrentSample({ timer, track }) {
  return { elapsedMs: getElapsedMs(timer), distanceM: track.filter.distanceM };
}

// No movement is known after the last counted point, so this leg is a standstill.
function getCurrentLeg(recording) {
  const sample = getCurrentSample(recording);
  return createLeg(recording.track.filter.lastPoint ?? sample, sample);
}

export function endOutdoorStep(recording, endSec, leg = getCurrentLeg(recording)) {
  const { guidance } = recording;
  return {
    ...enqueueRows(recording, 'steps', [toStepRow(guidance, endSec)]),
    guidance: startNextStep(guidance, leg, endSec),
  };
}

function endStepsWithinLeg(recording, leg) {
  const stepEndSec = findStepEndSec(recording.guidance, leg);
  return stepEndSec <= leg.endSec
    ? endStepsWithinLeg(endOutdoorStep(recording, stepEndSec, leg), leg)
    : recording;
}

function followLeg(recording, leg) {
  const guidance = correctStepStart(recording.guidance, leg);
  return endStepsWithinLeg({ ...recording, guidance }, leg);
}

function addFixToTrack(track, fix, weightKg) {
  const filter = filterFix(track.filter, fix);
  if (filter.lastFix !== fix) return { ...track, filter };
  const sample = { elapsedMs: fix.elapsedMs, distanceM: filter.distanceM };
  return {
    filter,
    calorieWindow: advanceCalorieWindow(track.calorieWindow, sample, weightKg),
    speedSamples: appendSpeedSample(track.speedSamples, sample),
  };
}

/** Brings the steps up to the timer. */
export function advanceOutdoor(recording) {
  return endStepsWithinLeg(recording, getCurrentLeg(recording));
}

/** Adds a batch of `{ timestampMs, lat, lon, accuracyM }` fixes that was delivered at nowMs. */
export function addFixes(recording, fixes, nowMs) {
  // Fixes do not count as updates of a paused run; otherwise it would never count as abandoned.
  const timer = recording.timer.isPaused ? recording.timer : advanceTimer(recording.timer, nowMs);
  const trackPoints = [];
  let updated = { ...recording, timer };

  for (const fix of selectUsableFixes(fixes, timer)) {
    const previousFilter = updated.track.filter;
    const track = addFixToTrack(updated.track, fix, recording.weightKg);
    const addedPoints = getAddedPoints(previousFilter, track.filter);
    updated = { ...updated, track };
    if (addedPoints.length > 0) {
      trackPoints.push(...addedPoints);
      updated = followLeg(updated, createLeg(previousFilter.lastPoint, track.filter.lastPoint));
    }
  }
  return advanceOutdoor(enqueueRows(updated, 'trackPoints', trackPoints));
}

/** `kcal` excludes the open calorie window, whose estimate could still fall. */
export function getOutdoorTotals({ filter, calorieWindow }) {
  return { distanceM: filter.distanceM, kcal: calorieWindow.kcal };
}

export function calculateFinalOutdoorKcal(recording) {
  const { track, weightKg } = recording;
  return closeCalorieWindow(track.calorieWindow, getCurrentSample(recording), weightKg).kcal;
}
