import { createStepCueDetector } from '@/domain/cues/stepCueDetector';

import { buildStepSentence } from './cueSentences';

/** Announces the steps of a guided run. The haptic effect also plays with voice cues off. */
export function createStepCueListener({ haptics, speech }) {
  const detectStepCue = createStepCueDetector();

  return async function playStepCue(run, { units, voiceCues }) {
    const cueKind = detectStepCue(run);
    if (cueKind === null) return;
    haptics.playEffect(cueKind === 'countdown' ? 'warning' : 'success');
    if (voiceCues) await speech.speak(buildStepSentence(cueKind, run, units));
  };
}
