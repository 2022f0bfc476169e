import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { calculateSpeedKmh } from '@/domain/speed';
import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { Metric } from '@/shared/components/Metric';
import { workoutIcons } from '@/shared/components/workout/workoutIcons';
import { useProfile } from '@/shared/hooks/useProfile';
import { space, workoutColors } from '@/shared/theme/tokens';
import { formatDate } from '@/shared/utils/formatDate';
import { formatDuration, formatPace, formatRunDistance } from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';

const FREE_RUN_ICONS = { treadmill: Activity, outdoor: MapPin };

export const RunRow = memo(function RunRow({ run }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useProfile();
  const { id, mode, workoutType, localDate, distanceM, durationSec } = run;
  const title = workoutType ? t(`workout.types.${workoutType}`) : t(`progress.freeRuns.${mode}`);
  const distance = formatRunDistance(distanceM, units);
  const timeAndPace = [
    formatDuration(durationSec),
    formatPace(calculateSpeedKmh(distanceM, durationSec), units).text,
  ];
  const fullDateText = formatDate(localDate, 'weekdayDayMonth');

  return (
    <IconRowPanel
      aria-label={[title, fullDateText, distance.text, ...timeAndPace].join(', ')}
      icon={workoutIcons[workoutType] ?? FREE_RUN_ICONS[mode]}
      color={workoutColors[workoutType]}
      title={title}
      titleAccessory={<Metric {...distance} />}
      metrics={joinWithDots([formatDate(localDate, 'shortWeekdayDay'), ...timeAndPace])}
      onPress={() => navigation.navigate('RunSummary', { runId: id })}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: space.stack },
});
