import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/shared/hooks/useServices';

/** Returns `selectValues(state)` of the recorder's store, re-rendering on a shallow change. */
export function useRecorderState(selectValues) {
  return useStore(useServices().recorder.store, useShallow(selectValues));
}

export function useHasLiveRun() {
  return useRecorderState(({ run }) => run !== null);
}

/**
 * Returns `selectValues(run)`. Select only what the component shows, because `run` changes on every
 * tick. Use it below a component that unmounts its children when useHasLiveRun is false.
 */
export function useLiveRun(selectValues) {
  return useRecorderState(({ run }) => run && selectValues(run));
}

export function useIsRunPaused() {
  return useLiveRun((run) => run.state === 'paused');
}
