import { GuidancePanel } from './GuidancePanel';
import { LiveDistance } from './LiveDistance';
import { LiveFigureGrid } from './LiveFigureGrid';
import { LiveRoute } from './LiveRoute';
import { RunNoticeGate } from './RunNoticeGate';
import { useLiveRun } from '../../hooks/useLiveRun';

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
