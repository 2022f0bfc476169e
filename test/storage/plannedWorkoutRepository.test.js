import { selectWorkoutsInRange } from '@/storage/plannedWorkoutRepository';
import { closeWeeksAt, launchTwentyKmPlan } from '@test/helpers/planScenarios';

describe('selectWorkoutsInRange', () => {
  it('returns the workouts of an inclusive range that spans two weeks', async () => {
    const app = await launchTwentyKmPlan();
    await closeWeeksAt(app, '2027-03-22T07:00');
    const connection = await app.platform.database.openConnection();

    const workouts = await selectWorkoutsInRange(connection, {
      fromDate: '2027-03-18',
      toDate: '2027-03-23',
    });

    expect(workouts.map(({ localDate }) => localDate)).toEqual([
      '2027-03-18',
      '2027-03-21',
      '2027-03-23',
    ]);
  });
});
