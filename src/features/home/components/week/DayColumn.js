import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { workoutIcons } from '@/shared/components/workout/workoutIcons';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { applyOpacity, colors, radii, space, workoutColors } from '@/shared/theme/tokens';
import { formatDate } from '@/shared/utils/formatDate';
import { formatDistance } from '@/shared/utils/formatQuantity';

const ICON_SIZE = 17;

function IconTile({ icon: Icon, color, isFilled = false, style }) {
  const backgroundColor = isFilled ? color : applyOpacity(color, 0.12);
  return (
    <View style={[styles.tile, { borderColor: color, backgroundColor }, style]}>
      <Icon color={isFilled ? colors.onAccent : color} size={ICON_SIZE} />
    </View>
  );
}

function DayTile({ day: { state, workoutType } }) {
  const icon = workoutIcons[workoutType];
  const color = workoutColors[workoutType] ?? colors.textSecondary;
  if (state === 'race') return <IconTile icon={Flag} color={colors.brand} isFilled />;
  if (state === 'done') return <IconTile icon={Check} color={color} isFilled />;
  if (state === 'planned') return <IconTile icon={icon} color={color} />;
  if (state === 'rest') return <View style={styles.tile} />;
  return <IconTile icon={icon} color={colors.textLabel} style={styles.skippedTile} />;
}

/** `day` is an element of summariseWeekDays' result. */
export function DayColumn({ day }) {
  const { units } = useProfile();
  const isToday = useToday() === day.localDate;
  return (
    <View style={styles.column}>
      <View style={[styles.weekday, isToday && styles.today]}>
        <AppText variant="caption" color={isToday ? colors.onAccent : colors.textLabel}>
          {formatDate(day.localDate, 'weekdayInitial')}
        </AppText>
      </View>
      <DayTile day={day} />
      {day.state !== 'rest' && (
        // Seven distances fit a 320-point screen only at their base size.
        <AppText
          variant="monoSmall"
          color={day.state === 'done' ? colors.textPrimary : colors.textLabel}
          allowFontScaling={false}
          style={styles.distance}
        >
          {formatDistance(day.distanceM, units).value}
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
  skippedTile: { borderStyle: 'dashed', backgroundColor: colors.surface },
  distance: { letterSpacing: -0.7 },
});
