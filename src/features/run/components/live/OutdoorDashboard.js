import { useLiveRun } from '@/features/run/hooks/useLiveRun';

import { GuidancePanel } from './GuidancePanel';
import { LiveDistance, LiveFigureGrid } from './LiveFigures';
import { LiveRoute } from './LiveRoute';
import { RunNoticeGate } from './RunNoticeGate';

export function OutdoorDashboard({ isCompact }) {
  const hasPanel = useLiveRun((run) =>
    Boolean(run.guidance || run.interruption || run.hasFinishFailed),
  );
  return (
    <>
      <LiveRoute />
      <LiveDistance isLarge={!isCompact && !hasPanel} />
      <LiveFigureGrid layout={isCompact && hasPanel ? 'smallRow' : 'twoColumns'} />
      <RunNoticeGate>
        <GuidancePanel isCompact={isCompact} />
      </RunNoticeGate>
    </>
  );
}
