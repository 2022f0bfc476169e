import { useRef, useState } from 'react';

/**
 * @typedef {object} Step What a StepSheet shows.
 * @property {string} name A key of backup.steps in the catalogue.
 * @property {{ name: string, sizeBytes?: number }} [file] The file being checked, or rejected.
 * @property {object} [summary] A DataSummary.
 * @property {string} [warning]
 * @property {boolean} [isBusy] Shows progress in place of buttons; the user cannot dismiss it.
 * @property {number} [progressRatio] Omitted when the progress is unknown.
 * @property {boolean} [isDestructive]
 * @property {boolean} [isConfirmDelayed] Keeps a double tap from confirming two steps.
 * @property {() => void} [onConfirm]
 * @property {() => void} [onBackUp] Adds a button that offers a backup first.
 * @property {() => void} [onCancel]
 */

/** Holds the state of a StepSheet, which the flow hooks move from step to step. */
export function useStepSheet() {
  // `step` outlives isOpen, so that the sheet keeps its content while it slides away.
  const [state, setState] = useState({ isOpen: false, step: null });
  // A ref, because a second tap can precede the next render.
  const isTaskRunningRef = useRef(false);

  /** Ignores the call while another task is running. */
  async function runTask(task, onError) {
    if (isTaskRunningRef.current) return;
    isTaskRunningRef.current = true;
    await task().catch(onError);
    isTaskRunningRef.current = false;
  }

  return {
    ...state,
    runTask,
    showStep: (step) => setState({ isOpen: true, step }),
    closeSheet: () => setState(({ step }) => ({ isOpen: false, step })),
  };
}
