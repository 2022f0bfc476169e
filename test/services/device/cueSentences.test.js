import { buildDistanceSentence, buildStepSentence } from '@/services/device/cueSentences';

describe('buildDistanceSentence', () => {
  it.each([
    [2, 840, 'km', '2 kilometres, 14 minutes, pace 7 minutes'],
    [1, 425, 'km', '1 kilometre, 7 minutes 5 seconds, pace 7 minutes 5 seconds'],
    [1, 299.6, 'km', '1 kilometre, 5 minutes, pace 5 minutes'],
    [10, 3661, 'km', '10 kilometres, 1 hour 1 minute 1 second, pace 6 minutes 6 seconds'],
    [12, 7200, 'mi', '12 miles, 2 hours, pace 10 minutes'],
  ])('spells unitCount %d and durationSec %d in %s', (unitCount, durationSec, units, expected) => {
    expect(buildDistanceSentence({ unitCount, durationSec }, units)).toBe(expected);
  });
});

describe('buildStepSentence', () => {
  it.each([
    ['treadmill', 'Tempo. Set speed to 7.5, for 1.9 miles'],
    ['outdoor', 'Tempo, for 1.9 miles. Target pace 8 minutes'],
  ])('uses miles in %s mode when units is mi', (mode, expected) => {
    const step = { kind: 'tempo', speedKmh: 12.07008, distanceM: 3000 };

    const sentence = buildStepSentence('stepChange', { mode, guidance: { step } }, 'mi');

    expect(sentence).toBe(expected);
  });

  it('gives a 400 m step as 0.25 miles when units is mi', () => {
    const guidance = { step: { kind: 'fast', speedKmh: 12.07008, distanceM: 400 } };

    const sentence = buildStepSentence('stepChange', { mode: 'treadmill', guidance }, 'mi');

    expect(sentence).toBe('Fast. Set speed to 7.5, for 0.25 miles');
  });

  it('states the actual remainingSec in a late countdown', () => {
    const guidance = { nextStep: { kind: 'walk', speedKmh: 5.5 }, remainingSec: 7 };

    const sentence = buildStepSentence('countdown', { mode: 'treadmill', guidance }, 'km');

    expect(sentence).toBe('Walk in 7 seconds, speed 5.5');
  });
});
