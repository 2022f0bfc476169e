import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { getStepDurationSec, isWorkStep } from '@/domain/workoutSteps';
import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { useProfile } from '@/shared/hooks/useProfile';
import { applyOpacity, colors, radii } from '@/shared/theme/tokens';
import { formatSpeed } from '@/shared/utils/formatQuantity';

// Bars start at this share of the slowest speed instead of zero, so that small changes show.
const BASELINE_SPEED_RATIO = 0.8;
// A constant speed is drawn as a row of columns, as on a console; one bar would look like a button.
const CONSTANT_SPEED_COLUMN_COUNT = 14;
const CONSTANT_SPEED_HEIGHT_RATIO = 0.55;
const MAX_BAR_COUNT_WITH_WIDE_GAPS = 24;

function buildBars(steps, minSpeedKmh, maxSpeedKmh) {
  if (steps.length === 1) {
    const column = { stepIndex: 0, widthWeight: 1, heightRatio: CONSTANT_SPEED_HEIGHT_RATIO };
    return Array(CONSTANT_SPEED_COLUMN_COUNT).fill(column);
  }
  const baselineKmh = minSpeedKmh * BASELINE_SPEED_RATIO;
  return steps.map((step, stepIndex) => ({
    stepIndex,
    widthWeight: getStepDurationSec(step),
    heightRatio: (step.speedKmh - baselineKmh) / (maxSpeedKmh - baselineKmh),
  }));
}

/**
 * Draws a workout as bars: width is time, height is speed. currentStepIndex marks a position, and
 * stepProgress, from 0 to 1, fills that step's bar.
 */
export function SpeedProfile({ steps, color, height, currentStepIndex, stepProgress = 0 }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const scaleY = useAnimatedNumber(1, { useNativeDriver: true });
  const speedsKmh = steps.map((step) => step.speedKmh);
  const minSpeedKmh = Math.min(...speedsKmh);
  const maxSpeedKmh = Math.max(...speedsKmh);
  const bars = buildBars(steps, minSpeedKmh, maxSpeedKmh);
  const gap = bars.length > MAX_BAR_COUNT_WITH_WIDE_GAPS ? 1 : 3;

  function getBarColor(stepIndex) {
    if (currentStepIndex === undefined) {
      return isWorkStep(steps[stepIndex]) ? color : applyOpacity(color, 0.4);
    }
    if (stepIndex === currentStepIndex) return colors.textPrimary;
    return stepIndex < currentStepIndex ? color : colors.inactive;
  }

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('workout.speedProfile', {
        count: steps.length,
        minSpeed: formatSpeed(minSpeedKmh, units).value,
        maxSpeed: formatSpeed(maxSpeedKmh, units).text,
      })}
      style={[styles.profile, { height, gap, transform: [{ scaleY }] }]}
    >
      {bars.map(({ stepIndex, widthWeight, heightRatio }, barIndex) => (
        <View
          key={barIndex}
          style={{
            flex: widthWeight,
            height: height * heightRatio,
            borderRadius: radii.bar,
            backgroundColor: getBarColor(stepIndex),
            overflow: 'hidden',
          }}
        >
          {stepIndex === currentStepIndex && (
            <View style={{ flex: 1, width: `${stepProgress * 100}%`, backgroundColor: color }} />
          )}
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'flex-end', transformOrigin: 'bottom' },
});
