import {
  calculateReferenceSpeed,
  calculateTrainingSpeeds,
  getSpeedName,
} from '@/domain/plan/trainingSpeeds';
import { MARATHON_GOAL, WEIGHT_GOAL } from '@test/helpers/onboardingAnswers';

function calculateSpeeds(overrides) {
  return calculateTrainingSpeeds({
    referenceSpeedKmh: 12,
    keptSpeeds: [],
    goal: MARATHON_GOAL,
    phase: 'build',
    ...overrides,
  });
}

describe('calculateReferenceSpeed', () => {
  it.each([
    ['no 5K time and no run', null, [], 9.6],
    ['an entered 25:00', 1500, [], 12],
    ['a run slower than the entered time', 1500, [{ distanceM: 5000, durationSec: 1800 }], 12],
    ['a run faster than the entered time', 1500, [{ distanceM: 5000, durationSec: 1440 }], 12.5],
    ['a 50:00 10K', null, [{ distanceM: 10000, durationSec: 3000 }], 12.51],
  ])('returns the 5K speed for %s', (_description, recent5kSec, runs, expectedKmh) => {
    expect(calculateReferenceSpeed(recent5kSec, runs)).toBeCloseTo(expectedKmh, 2);
  });

  it('ignores a run that is over 1.5 times as fast as all the others', () => {
    const runs = [
      { distanceM: 10000, durationSec: 1800 },
      { distanceM: 5000, durationSec: 1500 },
    ];

    expect(calculateReferenceSpeed(null, runs)).toBe(12);
  });

  it('counts a very fast run that a slower one makes plausible', () => {
    const runs = [
      { distanceM: 5000, durationSec: 1125 },
      { distanceM: 5000, durationSec: 1500 },
    ];

    expect(calculateReferenceSpeed(null, runs)).toBe(16);
  });
});

describe('calculateTrainingSpeeds', () => {
  it.each([
    [9.6, { easyKmh: 8, tempoKmh: 9.1, fastKmh: 9.8, bestEffortKmh: 9.6, walkKmh: 5.5 }],
    [12, { easyKmh: 10, tempoKmh: 11.3, fastKmh: 12.2, bestEffortKmh: 12, walkKmh: 5.5 }],
    [7.2, { easyKmh: 6, tempoKmh: 6.8, fastKmh: 7.3, bestEffortKmh: 7.2, walkKmh: 4.5 }],
  ])('derives the speeds from a referenceSpeedKmh of %d', (referenceSpeedKmh, expected) => {
    expect(calculateSpeeds({ referenceSpeedKmh })).toMatchObject(expected);
  });

  it('never exceeds 25 km/h', () => {
    expect(calculateSpeeds({ referenceSpeedKmh: 25 }).fastKmh).toBe(25);
  });

  it.each([
    ['of 10.549 km/h, between easy and tempo', { referenceSpeedKmh: 12 }, 10.6],
    ['faster than tempo', { referenceSpeedKmh: 9.6 }, null],
    ['slower than easy', { referenceSpeedKmh: 14 }, null],
    ['in the recovery week', { phase: 'recovery' }, null],
    ['of a weight goal', { goal: WEIGHT_GOAL }, null],
  ])('sets racePaceKmh for a goal pace %s', (_description, overrides, expectedKmh) => {
    expect(calculateSpeeds(overrides).racePaceKmh).toBe(expectedKmh);
  });
});

describe('a kept speed', () => {
  it.each([
    ['holds while the reference is unchanged', 10.5, 12, 10.5],
    ['holds when the reference falls', 10.5, 11, 10.5],
    ['rises in proportion to the reference if it was below the plan', 10, 13.2, 11],
    ['holds until the plan reaches it if it was above the plan', 12, 12.5, 12],
    ['is replaced by the calculated speed once that is faster', 12, 13.2, 12.5],
  ])('%s', (_description, keptKmh, referenceSpeedKmh, expectedKmh) => {
    const keptSpeeds = [{ speedName: 'tempoKmh', speedKmh: keptKmh, referenceSpeedKmh: 12 }];

    expect(calculateSpeeds({ referenceSpeedKmh, keptSpeeds }).tempoKmh).toBe(expectedKmh);
  });

  it('keeps tempo and intervals faster than a raised easy speed', () => {
    const keptSpeeds = [{ speedName: 'easyKmh', speedKmh: 12, referenceSpeedKmh: 12 }];

    expect(calculateSpeeds({ keptSpeeds })).toMatchObject({ tempoKmh: 12.5, fastKmh: 13 });
  });

  it.each([
    ['lowers tempo while the reference is the default', 9.6, 7.4],
    ['does not lower the tempo of a known 5K time', 12, 11.3],
  ])('of 6.5 km/h for easy steps %s', (_description, referenceSpeedKmh, expectedKmh) => {
    const keptSpeeds = [{ speedName: 'easyKmh', speedKmh: 6.5, referenceSpeedKmh }];

    expect(calculateSpeeds({ referenceSpeedKmh, keptSpeeds }).tempoKmh).toBe(expectedKmh);
  });
});

describe('getSpeedName', () => {
  it.each([
    ['warmup', 'tempo', 'warmupKmh'],
    ['warmup', 'walkrun', 'warmupWalkKmh'],
    ['run', 'walkrun', 'easyKmh'],
    ['walk', 'long', 'walkKmh'],
  ])('maps a %s step of a %s workout to %s', (stepKind, workoutType, expectedName) => {
    expect(getSpeedName(stepKind, workoutType)).toBe(expectedName);
  });
});
