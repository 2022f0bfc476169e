import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { i18n } from '@/shared/i18n/i18n';

import { logger } from './logger';

// expo-audio is linked on iOS only; Android's speech engine needs no audio session.
const Audio = Platform.OS === 'ios' ? require('expo-audio') : null;

const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'duckOthers',
};

let pendingUtteranceCount = 0;

async function activateAudioSession() {
  await Audio.setAudioModeAsync(AUDIO_MODE);
  await Audio.setIsAudioActiveAsync(true);
}

// Other apps' audio stays ducked for as long as the session is active.
function handleUtteranceEnd() {
  pendingUtteranceCount -= 1;
  if (pendingUtteranceCount === 0) Audio.setIsAudioActiveAsync(false).catch(logger.logError);
}

async function speakOnIos(text) {
  pendingUtteranceCount += 1;
  await activateAudioSession().catch(logger.logError);
  Speech.speak(text, {
    language: i18n.language,
    onDone: handleUtteranceEnd,
    onStopped: handleUtteranceEnd,
  });
}

async function speakOnAndroid(text) {
  Speech.speak(text, { language: i18n.language, onError: logger.logError });
}

/** `speak` resolves once the text is queued. Both engines play their queue in order. */
export const speech = {
  speak: Platform.select({ ios: speakOnIos, android: speakOnAndroid }),
};
