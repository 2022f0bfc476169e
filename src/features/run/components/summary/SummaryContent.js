import { StyleSheet } from 'react-native';

import { RouteView } from '@/shared/components/route/RouteView';
import { colors, workoutColors } from '@/shared/theme/tokens';

import { KeepSpeedsPanel } from './KeepSpeedsPanel';
import { MatchedWorkoutPanel } from './MatchedWorkoutPanel';
import { RecordsPanel } from './RecordsPanel';
import { RunTotals } from './RunTotals';
import { SegmentsPanel } from './SegmentsPanel';
import { SplitsPanel } from './SplitsPanel';
import { StepsPanel } from './StepsPanel';
import { TreadmillPanel } from './TreadmillPanel';

export function SummaryContent({ summary, isNew, headingAction }) {
  const { run, workout, records, speedChanges, route, splits, stepResults, segments } = summary;
  const isTreadmill = run.mode === 'treadmill';
  const color = workout ? workoutColors[workout.type] : colors.brand;

  return (
    <>
      <RunTotals run={run}>{headingAction}</RunTotals>
      {workout && <MatchedWorkoutPanel run={run} workout={workout} color={color} />}
      {!isTreadmill && <RouteView route={route} style={styles.route} />}
      {records.length > 0 && <RecordsPanel records={records} isNew={isNew} />}
      {speedChanges.length > 0 && (
        <KeepSpeedsPanel speedChanges={speedChanges} workoutType={run.workoutType} color={color} />
      )}
      {isTreadmill && <TreadmillPanel run={run} segments={segments} color={color} />}
      {run.isRecorded && <SplitsPanel splits={splits} color={color} />}
      {stepResults.length > 1 && (
        <StepsPanel stepResults={stepResults} mode={run.mode} color={color} />
      )}
      {isTreadmill && run.isRecorded && <SegmentsPanel run={run} segments={segments} />}
    </>
  );
}

const styles = StyleSheet.create({
  route: { aspectRatio: 1.6 },
});
