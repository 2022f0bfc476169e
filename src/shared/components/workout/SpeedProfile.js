import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors, radii } from '@/shared/theme/tokens';
import { formatSpeed } from '@/shared/utils/formatQuantity';

import { buildSpeedColumns } from './buildSpeedColumns';
import { getStepColor } from './getStepColor';

// The gaps share the rest of the width, so any number of columns fits.
const TOTAL_COLUMN_WIDTH_PCT = 78;

/**
 * Draws `steps` as a treadmill console does: time runs to the right, and height is speed. During a
 * run, `position` is the current step's index plus the completed share of that step.
 */
export function SpeedProfile({ steps, color, height, position, style }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const scaleY = useAnimatedNumber(1, { useNativeDriver: true });
  const speedsKmh = steps.map((step) => step.speedKmh);
  const columns = buildSpeedColumns(steps);
  const currentColumn = columns.find((column) => column.endPosition > position);

  function getColumnColor(column) {
    if (position === undefined) return getStepColor(column.step, color);
    if (column === currentColumn) return colors.textPrimary;
    return column.endPosition <= position ? color : colors.inactive;
  }

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('workout.speedProfile', {
        count: steps.length,
        minSpeed: formatSpeed(Math.min(...speedsKmh), units).value,
        maxSpeed: formatSpeed(Math.max(...speedsKmh), units).text,
      })}
      style={[styles.row, { height, transform: [{ scaleY }] }, style]}
    >
      {columns.map((column, columnIndex) => (
        <View
          key={columnIndex}
          style={{
            width: `${TOTAL_COLUMN_WIDTH_PCT * column.widthRatio}%`,
            height: height * column.heightRatio,
            borderRadius: radii.column,
            backgroundColor: getColumnColor(column),
          }}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    transformOrigin: 'bottom',
  },
});
