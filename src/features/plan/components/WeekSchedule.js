import { getRaceDay } from '@/domain/plan/racePhase';

import { RaceDayRow } from './RaceDayRow';
import { WorkoutRow } from './WorkoutRow';

function WorkoutRows({ workouts }) {
  return workouts.map((workout) => <WorkoutRow key={workout.id} workout={workout} />);
}

/** The week's workouts and, in race week, the race, in date order. */
export function WeekSchedule({ week }) {
  const raceDay = getRaceDay(week);
  if (raceDay === null) return <WorkoutRows workouts={week.workouts} />;

  return (
    <>
      <WorkoutRows workouts={week.workouts.filter(({ day }) => day <= raceDay)} />
      <RaceDayRow goal={week.goal} />
      <WorkoutRows workouts={week.workouts.filter(({ day }) => day > raceDay)} />
    </>
  );
}
