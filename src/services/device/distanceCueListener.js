import { createDistanceCueDetector } from '@/domain/cues/distanceCueDetector';

import { buildDistanceSentence } from './cueSentences';

/** Speaks the distance, time and average pace at each whole kilometre or mile. */
export function createDistanceCueListener({ speech }) {
  const detectDistanceCue = createDistanceCueDetector();

  return async function playDistanceCue(run, { units, voiceCues }) {
    const cue = detectDistanceCue(run, units);
    if (cue && voiceCues) await speech.speak(buildDistanceSentence(cue, units));
  };
}
