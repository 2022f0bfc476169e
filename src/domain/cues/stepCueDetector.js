const COUNTDOWN_SEC = 10;
// A later countdown would still be playing when the step changes.
const MIN_COUNTDOWN_SEC = 5;

function isCountdownDue({ nextStep, remainingSec }) {
  return nextStep !== null && remainingSec <= COUNTDOWN_SEC && remainingSec >= MIN_COUNTDOWN_SEC;
}

/**
 * Returns a function that takes each successive state of the live run and returns the kind of cue
 * that is due: 'countdown', 'stepChange', 'workoutEnd' or null.
 */
export function createStepCueDetector() {
  let stepIndex = null;
  // Outdoors remainingSec is an estimate, which can enter the countdown range more than once.
  let hasCountedDown = false;

  return function detectStepCue(run) {
    const guidance = run?.guidance;
    if (!guidance) {
      stepIndex = null;
      return null;
    }
    // A run's first state is only the baseline, so a restored run repeats no cue.
    if (stepIndex === null) {
      stepIndex = guidance.stepIndex;
      hasCountedDown = isCountdownDue(guidance);
      return null;
    }
    if (guidance.stepIndex !== stepIndex) {
      stepIndex = guidance.stepIndex;
      hasCountedDown = false;
      return guidance.step === null ? 'workoutEnd' : 'stepChange';
    }
    if (hasCountedDown || !isCountdownDue(guidance)) return null;
    hasCountedDown = true;
    return 'countdown';
  };
}
