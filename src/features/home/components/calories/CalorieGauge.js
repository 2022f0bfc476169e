import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/shared/components/AppText';
import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { applyOpacity, colors, space } from '@/shared/theme/tokens';
import { formatNumber } from '@/shared/utils/formatQuantity';

// In viewBox units; the ring scales with its column up to MAX_RING_SIZE points.
const VIEW_BOX_SIZE = 100;
const STROKE_WIDTH = 9;
const CENTER = VIEW_BOX_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAX_RING_SIZE = 92;
// Five digits need a smaller font to fit the ring on a 320-point screen.
const MIN_COMPACT_KCAL = 10000;

// Animated sets strokeDashoffset through `ref`, so both must reach the Circle unchanged.
function Arc({ ref, color, strokeDashoffset }) {
  return (
    <Circle
      ref={ref}
      cx={CENTER}
      cy={CENTER}
      r={RADIUS}
      fill="none"
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
      strokeDashoffset={strokeDashoffset}
      transform={`rotate(-90 ${CENTER} ${CENTER})`}
    />
  );
}

const AnimatedArc = Animated.createAnimatedComponent(Arc);

function Ring({ ratio, color }) {
  const animatedRatio = useAnimatedNumber(Math.min(ratio, 1));
  const gapLength = animatedRatio.interpolate({
    inputRange: [0, 1],
    outputRange: [CIRCUMFERENCE, 0],
  });
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      <Arc color={applyOpacity(color, 0.16)} strokeDashoffset={0} />
      {/* An empty arc would still draw its round cap. */}
      {ratio > 0 && <AnimatedArc color={color} strokeDashoffset={gapLength} />}
    </Svg>
  );
}

/** With a targetKcal of 0, noTargetLabel replaces the target and any run fills the ring. */
export function CalorieGauge({ label, color, burnedKcal, targetKcal, noTargetLabel }) {
  const { t } = useTranslation();
  const hasTarget = targetKcal > 0;
  const texts = {
    label,
    noTargetLabel,
    burned: formatNumber(burnedKcal),
    target: formatNumber(targetKcal),
  };
  return (
    <View
      accessible
      role="img"
      aria-label={
        hasTarget
          ? t('home.calories.summary', texts)
          : t('home.calories.summaryWithoutTarget', texts)
      }
      style={styles.gauge}
    >
      <View style={styles.ring}>
        <Ring ratio={hasTarget ? burnedKcal / targetKcal : Math.sign(burnedKcal)} color={color} />
        {/* The ring does not grow with the system text size, so its figures must not either. */}
        <View style={styles.figures}>
          <AppText
            variant="monoStrong"
            allowFontScaling={false}
            style={[styles.burned, burnedKcal >= MIN_COMPACT_KCAL && styles.compactBurned]}
          >
            {texts.burned}
          </AppText>
          <AppText variant="monoSmall" allowFontScaling={false} style={styles.target}>
            {hasTarget ? t('home.calories.target', texts) : noTargetLabel}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flex: 1, alignItems: 'center', gap: space.small },
  // Yoga applies aspectRatio before maxWidth, so the height needs its own limit.
  ring: { width: '100%', maxWidth: MAX_RING_SIZE, maxHeight: MAX_RING_SIZE, aspectRatio: 1 },
  figures: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  burned: { fontSize: 16, letterSpacing: -1 },
  compactBurned: { fontSize: 14 },
  target: { color: colors.textSecondary, letterSpacing: -0.5 },
});
