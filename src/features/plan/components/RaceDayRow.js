import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { calculateSpeedKmh } from '@/domain/speed';
import { GOAL_SYMBOLS } from '@/shared/components/goalSymbols';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import {
  formatDistance,
  formatDuration,
  formatPace,
  formatRunDistance,
} from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';
import { formatRaceName } from '@/shared/utils/formatWorkout';

import { ScheduleRow } from './ScheduleRow';
import { useRaceRun } from '../hooks/useRaceRun';
import { formatDayName } from '../utils/formatDayName';

/** Shows the goal pace until the race is run, and then the result, which links to the run. */
export function RaceDayRow({ goal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useProfile();
  const today = useToday();
  const { data: run } = useRaceRun(goal);
  const { targetDate, raceDistanceM, targetTimeSec } = goal;
  const metrics = run
    ? [formatRunDistance(run.distanceM, units).text, formatDuration(run.durationSec)]
    : [
        formatDistance(raceDistanceM, units).text,
        formatPace(calculateSpeedKmh(raceDistanceM, targetTimeSec), units).text,
      ];

  return (
    <ScheduleRow
      {...GOAL_SYMBOLS.race}
      isHighlighted
      eyebrow={joinWithDots([formatDayName(targetDate, today), t('plan.raceDay')])}
      title={formatRaceName(raceDistanceM)}
      metrics={joinWithDots(metrics)}
      status={run && 'done'}
      onPress={run && (() => navigation.navigate('RunSummary', { runId: run.id }))}
    />
  );
}
