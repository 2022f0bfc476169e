import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { calculateSpeedKmh } from '@/domain/speed';
import { MetricRow } from '@/shared/components/MetricRow';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors } from '@/shared/theme/tokens';
import { formatDuration, formatPace, formatRunDistance } from '@/shared/utils/formatQuantity';
import { formatRaceName, formatWorkoutTitle } from '@/shared/utils/formatWorkout';

import { PanelHeader } from '../PanelHeader';
import { PanelSection, SectionedPanel } from '../SectionedPanel';

/** Shows one of today's runCount runs, titled by raceDistanceM, its `workout`, or as a free run. */
export function FinishedRunPanel({ run, runCount = 1, workout, raceDistanceM, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useProfile();
  const speedKmh = calculateSpeedKmh(run.distanceM, run.durationSec);
  const distance = formatRunDistance(run.distanceM, units);
  const metrics = [
    { label: distance.unit, value: distance.value },
    { label: t('home.finishedRun.time'), value: formatDuration(run.durationSec) },
    { label: t('home.finishedRun.pace'), ...formatPace(speedKmh, units) },
  ];

  function formatTitle() {
    if (raceDistanceM) return formatRaceName(raceDistanceM);
    return workout ? formatWorkoutTitle(workout, units) : t('workout.freeRun');
  }

  return (
    <SectionedPanel accent={colors.positive}>
      <PanelSection
        accessibilityHint={t('home.finishedRun.summaryHint')}
        onPress={() => navigation.navigate('RunSummary', { runId: run.id })}
      >
        <PanelHeader
          icon={Check}
          accent={colors.positive}
          label={t('home.finishedRun.label', { count: runCount })}
          title={formatTitle()}
        />
        <MetricRow metrics={metrics} />
      </PanelSection>
      {children}
    </SectionedPanel>
  );
}
