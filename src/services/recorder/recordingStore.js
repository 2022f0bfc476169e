import { createStore } from 'zustand/vanilla';

import { toLiveRun } from '@/domain/recording/liveRun';
import { dequeueRows } from '@/domain/recording/pendingRows';
import { extendRoute } from '@/domain/route';

/**
 * @typedef {object} RecorderState
 * @property {import('@/domain/recording/liveRun').LiveRun|null} run Replaced on every tick, batch
 *   of fixes and command. A restored run is first published with its saved totals.
 * @property {import('@/domain/route').RoutePoint[]} route Simplified for drawing.
 * @property {number|null} finishedRunId Set from a saved finish until the next run.
 */

/** Holds the current recording and publishes it in a zustand store of RecorderState. */
export function createRecordingStore() {
  const store = createStore(() => ({ run: null, route: [], finishedRunId: null }));
  let currentRecording = null;

  function setRecording(recording, addedPoints = []) {
    currentRecording = recording;
    store.setState(({ route }) => ({
      run: toLiveRun(recording),
      route: addedPoints.length === 0 ? route : extendRoute(route, addedPoints),
      finishedRunId: null,
    }));
  }

  function clearRecording(finishedRunId = store.getState().finishedRunId) {
    currentRecording = null;
    store.setState({ run: null, route: [], finishedRunId });
  }

  return {
    store,
    getRecording: () => currentRecording,
    setRecording,
    clearRecording,
    setRoute: (route) => store.setState({ route }),
    /** Notifies no subscriber, because saving changes nothing that they see. */
    markRowsSaved(savedRows) {
      currentRecording = dequeueRows(currentRecording, savedRows);
    },
  };
}
