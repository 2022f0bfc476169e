import { useTranslation } from 'react-i18next';

import { estimateRunTotals } from '@/domain/recording/runEstimate';
import { calculateSpeedKmh } from '@/domain/speed';
import { MetricTiles } from '@/shared/components/MetricTiles';
import { useProfile } from '@/shared/hooks/useProfile';
import {
  formatDistance,
  formatEstimatedDuration,
  formatNumber,
  formatPace,
} from '@/shared/utils/formatQuantity';

export function RunEstimates({ setup }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { distanceM, durationSec, kcal } = estimateRunTotals(setup, profile);
  const duration = formatEstimatedDuration(durationSec);
  const hasSeveralSpeeds = setup.isGuided && setup.workout.steps.length > 1;

  const paceMetric = {
    label: hasSeveralSpeeds ? t('run.setup.averagePace') : t('run.setup.pace'),
    ...formatPace(calculateSpeedKmh(distanceM, durationSec), profile.units),
  };
  const lengthMetric = setup.workout
    ? { label: t('run.time'), ...duration }
    : {
        label: t('run.setup.distanceWithin', { duration: duration.text }),
        ...formatDistance(distanceM, profile.units),
      };
  const calorieMetric = { label: t('units.kcal'), value: formatNumber(kcal) };
  return <MetricTiles metrics={[paceMetric, lengthMetric, calorieMetric]} />;
}
