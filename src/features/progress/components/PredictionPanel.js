import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { DURATION_TICK_STEPS_SEC } from '@/domain/progress/chartAxis';
import { RACE_DISTANCES_M } from '@/domain/raceDistances';
import { AppText } from '@/shared/components/AppText';
import { Panel } from '@/shared/components/Panel';
import { PlaceholderPanel } from '@/shared/components/PlaceholderPanel';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { colors } from '@/shared/theme/tokens';
import { formatDayAndMonth } from '@/shared/utils/formatDate';
import { formatTargetTime } from '@/shared/utils/formatGoal';
import { formatDuration } from '@/shared/utils/formatQuantity';
import { formatRaceName } from '@/shared/utils/formatWorkout';

import { ChartHeader } from './charts/ChartHeader';
import { TrendChange } from './charts/TrendChange';
import { TrendChart } from './charts/TrendChart';

/** Charts the goal's race, or the half marathon when the goal is a weight goal. */
export function PredictionPanel({ goal, points: predictions }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const today = useToday();
  const raceDistanceM = goal.raceDistanceM ?? RACE_DISTANCES_M.half;
  const title = t('progress.prediction.title', {
    race: formatRaceName(raceDistanceM).toLowerCase(),
  });
  const prompt = t(`home.prediction.prompt.${units}`);

  if (predictions.length === 0) {
    return <PlaceholderPanel icon={Timer} title={title} description={prompt} />;
  }

  const points = predictions.map(({ localDate, halfSec, fullSec }) => ({
    localDate,
    value: raceDistanceM === RACE_DISTANCES_M.full ? fullSec : halfSec,
  }));
  const latestPoint = points.at(-1);
  const target = goal.targetTimeSec && {
    value: goal.targetTimeSec,
    label: t('progress.prediction.goal', { time: formatTargetTime(goal.targetTimeSec) }),
  };

  return (
    <Panel>
      <ChartHeader
        label={title}
        quantity={{ value: formatDuration(latestPoint.value) }}
        detail={
          <TrendChange
            points={points}
            decreaseKey="progress.prediction.faster"
            increaseKey="progress.prediction.slower"
            formatValue={formatDuration}
          />
        }
      />
      <TrendChart
        title={title}
        points={points}
        target={target}
        color={colors.info}
        tickSteps={DURATION_TICK_STEPS_SEC}
        formatTick={formatTargetTime}
        formatValue={formatDuration}
      />
      {latestPoint.localDate < today && (
        <AppText variant="note">
          {t('progress.prediction.outdated', {
            date: formatDayAndMonth(latestPoint.localDate, today),
            prompt,
          })}
        </AppText>
      )}
    </Panel>
  );
}
