import { memo } from 'react';

import { DistancePanel } from './DistancePanel';
import { NoRunsPanel } from './NoRunsPanel';
import { PersonalRecords } from './PersonalRecords';
import { PredictionPanel } from './PredictionPanel';
import { WeightPanel } from './WeightPanel';

/** Memoised, so that loading a page of the history below does not redraw the charts. */
export const ProgressPanels = memo(function ProgressPanels({
  lifetimeTotals,
  predictionHistory,
  weightHistory,
  records,
}) {
  const hasRuns = lifetimeTotals.runCount > 0;
  const isWeightGoal = weightHistory.goal.kind === 'weight';
  const weightPanel = <WeightPanel {...weightHistory} />;
  return (
    <>
      {hasRuns ? <DistancePanel firstRunDate={lifetimeTotals.firstRunDate} /> : <NoRunsPanel />}
      {isWeightGoal && weightPanel}
      <PredictionPanel {...predictionHistory} />
      {!isWeightGoal && weightPanel}
      {hasRuns && <PersonalRecords records={records} />}
    </>
  );
});
