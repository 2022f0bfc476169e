/**
 * The completed rows that no save has written yet, oldest first. The recording keeps no other
 * history, so its size and the cost of a save do not depend on the length of the run.
 *
 * @typedef {{ segments: object[], steps: object[], trackPoints: object[] }} PendingRows
 */

export const NO_PENDING_ROWS = { segments: [], steps: [], trackPoints: [] };

/** @param {keyof PendingRows} rowType */
export function enqueueRows(recording, rowType, rows) {
  const { pendingRows } = recording;
  return {
    ...recording,
    pendingRows: { ...pendingRows, [rowType]: pendingRows[rowType].concat(rows) },
  };
}

/** Removes `savedRows` and keeps the rows that were enqueued while they were being written. */
export function dequeueRows(recording, savedRows) {
  const { segments, steps, trackPoints } = recording.pendingRows;
  const pendingRows = {
    segments: segments.slice(savedRows.segments.length),
    steps: steps.slice(savedRows.steps.length),
    trackPoints: trackPoints.slice(savedRows.trackPoints.length),
  };
  return { ...recording, pendingRows };
}
