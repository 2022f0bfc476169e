import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { colors, radii, space, workoutColors } from '@/shared/theme/tokens';

const RISE_DURATION_MS = 1400;
// The last bar starts to rise once this share of the animation has passed.
const STAGGER_RATIO = 0.6;
const BELT_HEIGHT = 14;
const ROLLER_SIZE = 6;

const BARS = [
  { widthWeight: 4, heightPct: 10, color: colors.selected },
  { widthWeight: 3, heightPct: 26, color: workoutColors.walkrun },
  { widthWeight: 2, heightPct: 12, color: colors.selected },
  { widthWeight: 3, heightPct: 42, color: workoutColors.long },
  { widthWeight: 2, heightPct: 16, color: colors.selected },
  { widthWeight: 3, heightPct: 60, color: workoutColors.easy },
  { widthWeight: 2, heightPct: 21, color: colors.selected },
  { widthWeight: 3, heightPct: 79, color: workoutColors.tempo },
  { widthWeight: 2, heightPct: 27, color: colors.selected },
  { widthWeight: 5, heightPct: 100, color: colors.brand },
];

/** The app's mark drawn as a season: a speed profile that rises from a walk to race day. */
export function WelcomeIllustration() {
  const riseRatio = useAnimatedNumber(1, { durationMs: RISE_DURATION_MS, useNativeDriver: true });

  function getBarStyle({ color, heightPct, widthWeight }, barIndex) {
    const startRatio = (barIndex / (BARS.length - 1)) * STAGGER_RATIO;
    const scaleY = riseRatio.interpolate({
      inputRange: [startRatio, startRatio + 1 - STAGGER_RATIO],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    });
    return {
      flex: widthWeight,
      height: `${heightPct}%`,
      backgroundColor: color,
      transform: [{ scaleY }],
    };
  }

  return (
    <View style={styles.illustration}>
      <View style={styles.profile}>
        <View style={styles.bars}>
          {BARS.map((bar, barIndex) => (
            <Animated.View key={barIndex} style={[styles.bar, getBarStyle(bar, barIndex)]} />
          ))}
        </View>
      </View>
      <View style={styles.belt}>
        <View style={styles.roller} />
        <View style={styles.roller} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, justifyContent: 'flex-end', gap: space.tiny },
  profile: { flexGrow: 1, minHeight: 96, maxHeight: 380 },
  // Positioned absolutely, because percentage heights need a parent with a definite height.
  bars: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.tiny,
    paddingHorizontal: BELT_HEIGHT,
  },
  bar: { borderRadius: space.small, transformOrigin: 'bottom' },
  belt: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: (BELT_HEIGHT - ROLLER_SIZE) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
  roller: {
    width: ROLLER_SIZE,
    height: ROLLER_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
