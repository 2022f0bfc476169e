import { memo } from 'react';

import { DistancePanel } from './DistancePanel';
import { NoRunsPanel } from './NoRunsPanel';
import { ProgressTitle } from './ProgressTitle';
import { TrendTabs } from './TrendTabs';

/** Memoised, so that loading a page of the history below does not redraw the charts. */
export const ProgressHeader = memo(function ProgressHeader({ overview }) {
  const { runCount, firstRunDate } = overview.lifetimeTotals;
  return (
    <>
      <ProgressTitle totals={overview.lifetimeTotals} />
      {runCount > 0 ? <DistancePanel firstRunDate={firstRunDate} /> : <NoRunsPanel />}
      <TrendTabs overview={overview} />
    </>
  );
});
