import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';

import { sumTargetDistanceM } from '@/domain/plan/planDistance';
import { AppText } from '@/shared/components/AppText';
import { workoutIcons } from '@/shared/components/workout/workoutIcons';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { applyOpacity, colors, radii, space, workoutColors } from '@/shared/theme/tokens';
import { formatDate } from '@/shared/utils/formatDate';
import { formatDistance } from '@/shared/utils/formatQuantity';

const ICON_SIZE = 17;

function IconTile({ icon: Icon, color, isFilled = false }) {
  const backgroundColor = isFilled ? color : applyOpacity(color, 0.12);
  return (
    <View style={[styles.tile, { borderColor: color, backgroundColor }]}>
      <Icon color={isFilled ? colors.onAccent : color} size={ICON_SIZE} />
    </View>
  );
}

function DayTile({ workouts, isRaceDay }) {
  if (isRaceDay) return <IconTile icon={Flag} color={colors.brand} isFilled />;
  if (workouts.length === 0) return <View style={styles.tile} />;

  const undoneWorkout = workouts.find((workout) => workout.state !== 'done');
  return undoneWorkout ? (
    <IconTile icon={workoutIcons[undoneWorkout.type]} color={workoutColors[undoneWorkout.type]} />
  ) : (
    <IconTile icon={Check} color={workoutColors[workouts[0].type]} isFilled />
  );
}

export function DayColumn({ localDate, workouts, isRaceDay }) {
  const { units } = useProfile();
  const isToday = useToday() === localDate;
  return (
    <View style={styles.column}>
      <View style={[styles.weekday, isToday && styles.today]}>
        <AppText variant="caption" color={isToday ? colors.onAccent : colors.textLabel}>
          {formatDate(localDate, 'weekdayInitial')}
        </AppText>
      </View>
      <DayTile workouts={workouts} isRaceDay={isRaceDay} />
      {workouts.length > 0 && (
        // Seven distances fit a 320-point screen only at their base size.
        <AppText variant="monoSmall" color={colors.textSecondary} allowFontScaling={false}>
          {formatDistance(sumTargetDistanceM(workouts), units).value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: space.tiny },
  weekday: { alignItems: 'center', minWidth: 26, paddingVertical: 1, borderRadius: radii.pill },
  today: { backgroundColor: colors.textPrimary },
  tile: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: 36,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
});
