import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { speech } from '@/platform/speech';

jest.mock('expo-speech');
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn().mockResolvedValue(),
  setIsAudioActiveAsync: jest.fn().mockResolvedValue(),
}));

const queuedUtterances = [];

function finishUtterance() {
  queuedUtterances.shift().onDone?.();
}

beforeEach(() => {
  while (queuedUtterances.length > 0) finishUtterance();
  jest.clearAllMocks();
  Speech.speak.mockImplementation((text, options) => queuedUtterances.push({ text, ...options }));
});

describe('speech', () => {
  it('queues concurrent cues in order, in English, without interrupting', async () => {
    await Promise.all([speech.speak('Recover'), speech.speak('1 kilometre')]);

    expect(queuedUtterances).toMatchObject([
      { text: 'Recover', language: 'en' },
      { text: '1 kilometre', language: 'en' },
    ]);
    expect(Speech.stop).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'ios') {
  describe('audio session', () => {
    it('plays in silent mode and in the background, and ducks other audio', async () => {
      await speech.speak('1 kilometre');

      expect(setAudioModeAsync).toHaveBeenCalledWith({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      });
    });

    it('is active for the duration of a cue', async () => {
      await speech.speak('1 kilometre');

      finishUtterance();

      expect(setIsAudioActiveAsync.mock.calls).toEqual([[true], [false]]);
    });

    it('stays active while another cue is queued', async () => {
      await speech.speak('Recover');
      await speech.speak('1 kilometre');

      finishUtterance();

      expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
    });

    it('does not drop the cue when activation fails', async () => {
      jest.spyOn(console, 'error').mockImplementation();
      setIsAudioActiveAsync.mockRejectedValueOnce(new Error('session activation failed'));

      await speech.speak('1 kilometre');

      expect(queuedUtterances).toMatchObject([{ text: '1 kilometre' }]);
    });
  });
}
