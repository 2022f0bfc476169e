import { useTranslation } from 'react-i18next';

import { GOAL_SYMBOLS } from '@/shared/components/goalSymbols';
import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { MetricTiles } from '@/shared/components/MetricTiles';
import { formatDate } from '@/shared/utils/formatDate';
import { formatGoalTitle } from '@/shared/utils/formatGoal';
import { formatDistance, formatNumber } from '@/shared/utils/formatQuantity';

/** Shows what the app or a backup holds. */
export function DataSummaryPanel({ summary }) {
  const { t } = useTranslation();
  const { goal, units, runCount, distanceM, weekCount, lastRunDate } = summary;
  const distance = formatDistance(distanceM, units, 0);
  const lastRunText = lastRunDate
    ? t('backup.summary.lastRun', { date: formatDate(lastRunDate, 'dayShortMonthYear') })
    : t('backup.summary.noRuns');
  const metrics = [
    { label: t('backup.summary.runs', { count: runCount }), value: formatNumber(runCount) },
    { label: distance.unit, value: distance.value },
    { label: t('backup.summary.weeks', { count: weekCount }), value: formatNumber(weekCount) },
  ];
  return (
    <>
      <IconRowPanel
        accessible
        {...GOAL_SYMBOLS[goal.kind]}
        title={formatGoalTitle(goal, units)}
        description={lastRunText}
      />
      <MetricTiles metrics={metrics} />
    </>
  );
}
