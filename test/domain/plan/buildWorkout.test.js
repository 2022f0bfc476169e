import { buildWorkout } from '@/domain/plan/buildWorkout';
import { calculateTrainingSpeeds } from '@/domain/plan/trainingSpeeds';
import { MARATHON_GOAL } from '@test/helpers/onboardingAnswers';

function buildAbility({ referenceSpeedKmh = 12, continuousRunMin = 120 } = {}) {
  const speeds = calculateTrainingSpeeds({
    referenceSpeedKmh,
    keptSpeeds: [],
    goal: MARATHON_GOAL,
  });
  return { speeds, continuousRunMin };
}

/** Lists a repeated block once, for example '6 × fast 400 m at 12.2'. */
function describeSteps({ steps }) {
  return steps
    .filter((step) => !step.repeatIndex)
    .map(({ kind, distanceM, durationSec, speedKmh, repeatCount }) => {
      const length = distanceM ? `${distanceM} m` : `${durationSec} s`;
      return `${repeatCount ? `${repeatCount} × ` : ''}${kind} ${length} at ${speedKmh}`;
    });
}

describe('buildWorkout', () => {
  it.each([
    ['easy', 5000, ['easy 5000 m at 10']],
    ['long', 11900, ['easy 11900 m at 10']],
    ['long', 12000, ['easy 9600 m at 10', 'racePace 2400 m at 10.6']],
    ['tempo', 7000, ['warmup 1800 m at 10', 'tempo 4000 m at 11.3', 'cooldown 1200 m at 10']],
    ['test5k', 7500, ['warmup 1500 m at 10', 'bestEffort 5000 m at 12', 'cooldown 1000 m at 10']],
    [
      'interval',
      6000,
      [
        'warmup 1600 m at 10',
        '6 × fast 400 m at 12.2',
        '6 × recover 200 m at 7.5',
        'cooldown 1000 m at 10',
      ],
    ],
    [
      'walkrun',
      4400,
      [
        'warmup 240 s at 5.5',
        '5 × run 240 s at 10',
        '5 × walk 60 s at 5.5',
        'cooldown 210 s at 5.5',
      ],
    ],
  ])('builds the steps of a %s workout of %d m', (type, distanceM, expectedSteps) => {
    expect(describeSteps(buildWorkout(type, distanceM, buildAbility()))).toEqual(expectedSteps);
  });

  it("suggests the main step's speed and a 1% incline", () => {
    const workout = buildWorkout('interval', 6000, buildAbility());

    expect(workout).toMatchObject({ speedKmh: 12.2, inclinePct: 1 });
  });

  it('goes from the last fast step straight to the cool-down', () => {
    const { steps } = buildWorkout('interval', 6000, buildAbility());

    expect(steps.slice(-2).map((step) => step.kind)).toEqual(['fast', 'cooldown']);
  });

  it.each([
    [3000, '3 × fast 400 m at 12.2'],
    [9000, '6 × fast 600 m at 12.2'],
    [10000, '5 × fast 800 m at 12.2'],
    [12500, '5 × fast 1000 m at 12.2'],
  ])('scales the repeats of %d m of intervals to %s', (distanceM, expectedStep) => {
    expect(describeSteps(buildWorkout('interval', distanceM, buildAbility()))[1]).toBe(
      expectedStep,
    );
  });

  it('limits the tempo step to continuousRunMin, between walk breaks, for a new runner', () => {
    const workout = buildWorkout('tempo', 6000, buildAbility({ continuousRunMin: 15 }));

    expect(describeSteps(workout)).toEqual([
      'warmup 2000 m at 10',
      'walk 60 s at 5.5',
      'tempo 2500 m at 11.3',
      'walk 60 s at 5.5',
      'cooldown 1300 m at 10',
    ]);
  });

  it('limits the tempo step to 30 minutes', () => {
    const workout = buildWorkout('tempo', 13000, buildAbility());

    expect(describeSteps(workout)[1]).toBe('tempo 5500 m at 11.3');
  });

  it.each([
    [5000, ['easy 5000 m at 10']],
    [5100, ['easy 1200 s at 10', 'walk 60 s at 5.5', 'easy 1700 m at 10']],
    [13000, ['3 × easy 1200 s at 10', '3 × walk 60 s at 5.5', 'easy 2700 m at 10']],
  ])('adds walk breaks to %d m only beyond 1.5 × continuousRunMin', (distanceM, expectedSteps) => {
    const ability = buildAbility({ continuousRunMin: 20 });

    expect(describeSteps(buildWorkout('easy', distanceM, ability))).toEqual(expectedSteps);
  });

  it.each([
    [1, 60],
    [2.25, 150],
    [3.375, 210],
    [7.59, 450],
  ])('runs a walk-run at continuousRunMin %d in steps of %d s', (continuousRunMin, expectedSec) => {
    const ability = buildAbility({ referenceSpeedKmh: 9.6, continuousRunMin });

    const { steps } = buildWorkout('walkrun', 4000, ability);

    expect(steps[1]).toMatchObject({ kind: 'run', durationSec: expectedSec });
  });

  it('shortens a running step that the walk-run cannot hold', () => {
    const ability = buildAbility({ referenceSpeedKmh: 18, continuousRunMin: 9 });

    expect(describeSteps(buildWorkout('walkrun', 2000, ability))[1]).toBe('run 300 s at 15');
  });
});
