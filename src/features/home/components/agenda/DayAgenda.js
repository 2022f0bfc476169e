import { FinishedRunPanel } from './FinishedRunPanel';
import { NextEventRow } from './NextEventRow';
import { RaceDayPanel } from './RaceDayPanel';
import { RestDayPanel } from './RestDayPanel';
import { WorkoutPanel } from './WorkoutPanel';

/** The first panel of Home. `agenda` is a result of getDayAgenda. */
export function DayAgenda({ agenda, goal }) {
  const { kind, workout, partialRun, run, runCount, nextEvent } = agenda;
  if (kind === 'workout') return <WorkoutPanel workout={workout} partialRun={partialRun} />;
  if (kind === 'race') return <RaceDayPanel goal={goal} />;
  if (kind === 'raceDone') return <FinishedRunPanel run={run} raceDistanceM={goal.raceDistanceM} />;

  const nextEventRow = <NextEventRow nextEvent={nextEvent} goal={goal} />;
  if (kind === 'rest') return <RestDayPanel>{nextEventRow}</RestDayPanel>;
  return (
    <FinishedRunPanel run={run} runCount={runCount} workout={workout}>
      {nextEventRow}
    </FinishedRunPanel>
  );
}
