import { countDaysToRace } from '@/domain/goal/raceGoal';
import { sumBy } from '@/domain/math';
import { getStepDistanceM, getStepDurationSec } from '@/domain/workoutSteps';
import { generateSeasonWeeks } from '@test/helpers/generateSeasons';

const MAX_DURATION_MIN = { long: 180, easy: 90, tempo: 75, interval: 75, test5k: 75, walkrun: 45 };
const MAX_LONG_RUN_M = { 21097: 22000, 42195: 32000 };
const ROUNDING_TOLERANCE_M = 50.001;

// The seasons are simulated once, and each test checks one rule against all their weeks.
const weeks = generateSeasonWeeks();
const workouts = weeks.flatMap((week) => week.workouts.map((workout) => ({ ...workout, week })));
const laterWeeks = weeks.filter((week) => week.previousWeek !== null);
const fullWeeks = weeks.filter((week) => !week.startDay);
const runningWeeks = fullWeeks.filter((week) => week.continuousRunMin >= 10);

const isLong = (workout) => workout.type === 'long';
const isQuality = (workout) => ['tempo', 'interval', 'test5k'].includes(workout.type);
const isTraining = ({ phase, goal, weekStart }) =>
  phase === 'build' || (phase === 'taper' && countDaysToRace(goal, weekStart) > 10);

function expectAll(items, predicate) {
  expect(items.length).toBeGreaterThan(50);
  expect(items.find((item) => !predicate(item))).toBeUndefined();
}

function calculateRuleDistanceM({ plannedDistanceM, actualDistanceM, startDay, fullDistanceM }) {
  const ruleM =
    actualDistanceM === 0
      ? plannedDistanceM * 0.8
      : Math.max(actualDistanceM * 0.8, Math.min(actualDistanceM * 1.1, plannedDistanceM * 1.1));
  const isCovered = actualDistanceM === 0 || actualDistanceM * 10 >= plannedDistanceM * 7;
  return Math.max(2000, ruleM, startDay && isCovered ? fullDistanceM : 0);
}

function getLongestUnbrokenSec(steps) {
  const stretchesSec = [0];
  for (const step of steps) {
    stretchesSec.push(step.kind === 'walk' ? 0 : stretchesSec.at(-1) + getStepDurationSec(step));
  }
  return Math.max(...stretchesSec);
}

describe('every week of 52-week seasons', () => {
  it('has the distance of the weekly rule, or less at the ceiling', () => {
    const buildWeeks = laterWeeks.filter((week) => week.phase === 'build');

    expectAll(buildWeeks, ({ plannedDistanceM, previousWeek, volumeReason }) => {
      const excessM = plannedDistanceM - calculateRuleDistanceM(previousWeek);
      return volumeReason === 'ceiling' ? excessM < 0 : Math.abs(excessM) < ROUNDING_TOLERANCE_M;
    });
  });

  it('reaches the ceiling only when no day is free or another workout would be under 2 km', () => {
    const ceilingWeeks = weeks.filter((week) => week.volumeReason === 'ceiling');

    expectAll(
      ceilingWeeks,
      (week) =>
        week.workouts.length === (week.runDays?.length ?? 5) ||
        week.plannedDistanceM < (week.workouts.length + 1) * 2000,
    );
  });

  it('holds 1 to 5 workouts, each on its own day', () => {
    expectAll(weeks, (week) => {
      const dayCount = new Set(week.workouts.map(({ day }) => day)).size;
      return dayCount === week.workouts.length && dayCount >= 1 && dayCount <= 5;
    });
  });

  it('holds at least runsPerWeek workouts, clamped to 3 to 5, from 19 km', () => {
    const largeWeeks = fullWeeks.filter(
      (week) => isTraining(week) && !week.runDays && week.plannedDistanceM >= 19000,
    );

    expectAll(
      largeWeeks,
      (week) => week.workouts.length >= Math.min(5, Math.max(3, week.fitness.runsPerWeek)),
    );
  });

  it('opens the plan with an easy run or walk-run on the day of onboarding', () => {
    const firstWeeks = weeks.filter((week) => week.previousWeek === null);

    expectAll(firstWeeks, (week) => {
      const [first] = [...week.workouts].sort((left, right) => left.day - right.day);
      return first.day === week.startDay && ['easy', 'walkrun'].includes(first.type);
    });
  });

  it('has one long run and one quality session in race training from 10 km', () => {
    const raceTrainingWeeks = runningWeeks
      .filter((week) => week.goal.kind === 'race' && isTraining(week))
      .filter((week) => week.plannedDistanceM >= 10000 && week.runDays?.length !== 2);

    expectAll(
      raceTrainingWeeks,
      (week) =>
        week.workouts.filter(isLong).length === 1 && week.workouts.filter(isQuality).length === 1,
    );
  });

  it('has no quality session under 10 km', () => {
    const smallWeeks = weeks.filter((week) => week.fullDistanceM < 10000);

    expectAll(smallWeeks, (week) => !week.workouts.some(isQuality));
  });

  it('keeps the quality session off the days next to the long run', () => {
    const qualityWeeks = fullWeeks.filter((week) => week.workouts.some(isQuality));

    expectAll(qualityWeeks, (week) => {
      const gap = Math.abs(week.workouts.find(isQuality).day - week.workouts.find(isLong).day);
      return gap > 1 && gap < 6;
    });
  });

  it('has easy runs and one walk-run in a weight plan', () => {
    const weightWeeks = runningWeeks.filter(
      (week) => week.goal.kind === 'weight' && week.workouts.length > 1,
    );

    expectAll(weightWeeks, (week) => {
      const otherWorkouts = week.workouts.filter(({ type }) => type !== 'easy');
      return otherWorkouts.length === 1 && otherWorkouts[0].type === 'walkrun';
    });
  });
});

describe('every workout of 52-week seasons', () => {
  const longRuns = workouts.filter(isLong);

  it('is at least 2 km, in multiples of 100 m', () => {
    expectAll(
      workouts,
      ({ targetDistanceM }) => targetDistanceM >= 2000 && targetDistanceM % 100 === 0,
    );
  });

  it('stays inside the duration limit of its type', () => {
    expectAll(
      workouts,
      ({ type, steps }) =>
        Math.round(sumBy(steps, getStepDurationSec)) <= MAX_DURATION_MIN[type] * 60,
    );
  });

  it('has steps that add up to its distance', () => {
    expectAll(
      workouts,
      ({ steps, targetDistanceM }) =>
        Math.abs(sumBy(steps, getStepDistanceM) - targetDistanceM) < ROUNDING_TOLERANCE_M,
    );
  });

  it('has steps of whole 100 m or 30 s', () => {
    const steps = workouts.flatMap((workout) => workout.steps);

    expectAll(steps, ({ distanceM, durationSec }) => {
      const incrementCount = distanceM === undefined ? durationSec / 30 : distanceM / 100;
      return Number.isInteger(incrementCount) && incrementCount >= 1;
    });
  });

  it('has a warm-up and a cool-down unless it is an easy or long run', () => {
    const structuredWorkouts = workouts.filter(({ type }) => !['easy', 'long'].includes(type));

    expectAll(
      structuredWorkouts,
      ({ steps }) => steps[0].kind === 'warmup' && steps.at(-1).kind === 'cooldown',
    );
  });

  it('is an easy run or walk-run in the four days before a race', () => {
    const preRaceWorkouts = workouts
      .filter(({ week }) => ['taper', 'race'].includes(week.phase))
      .filter(({ day, week }) => countDaysToRace(week.goal, week.weekStart) - day <= 4);

    expectAll(preRaceWorkouts, ({ type }) => ['easy', 'walkrun'].includes(type));
  });

  it('falls on a chosen run day', () => {
    const restrictedWorkouts = workouts.filter(({ week }) => week.runDays);

    expectAll(restrictedWorkouts, ({ day, week }) => week.runDays.includes(day));
  });

  it('is a walk-run while continuousRunMin is under 10', () => {
    const beginnerWorkouts = workouts.filter(({ week }) => week.continuousRunMin < 10);

    expectAll(beginnerWorkouts, ({ type }) => type === 'walkrun');
  });

  it('has a walk break within 1.5 × continuousRunMin, to the minute, if it is an easy or long run', () => {
    const steadyRuns = workouts.filter(({ type }) => ['easy', 'long'].includes(type));

    expectAll(
      steadyRuns,
      ({ steps, week }) => getLongestUnbrokenSec(steps) / 60 < week.continuousRunMin * 1.5 + 1,
    );
  });

  it('is the longest of its week if it is the long run', () => {
    expectAll(longRuns, ({ targetDistanceM, week }) =>
      week.workouts.every((other) => isLong(other) || other.targetDistanceM < targetDistanceM),
    );
  });

  it("stays inside the race's distance limit if it is the long run", () => {
    expectAll(
      longRuns,
      ({ targetDistanceM, week }) => targetDistanceM <= MAX_LONG_RUN_M[week.goal.raceDistanceM],
    );
  });

  it('is at most 45% of a week of three or more workouts if it is the long run', () => {
    const sharedLongRuns = longRuns.filter(({ week }) => week.workouts.length >= 3);

    expectAll(
      sharedLongRuns,
      ({ targetDistanceM, week }) => targetDistanceM * 100 <= week.fullDistanceM * 45,
    );
  });
});
