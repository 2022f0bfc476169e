import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { applyOpacity, colors, radii, space, workoutColors } from '@/shared/theme/tokens';

const RISE_DURATION_MS = 1400;
// The last bar starts to rise once this share of the animation has passed.
const STAGGER_RATIO = 0.6;
const BELT_HEIGHT = 16;
const ROLLER_SIZE = 8;

function createWorkBar(color, heightPct) {
  return { color, heightPct, widthWeight: 3 };
}

function createRecoveryBar(color, heightPct) {
  return { color: applyOpacity(color, 0.4), heightPct, widthWeight: 2 };
}

const BARS = [
  createRecoveryBar(workoutColors.walkrun, 9),
  createWorkBar(workoutColors.walkrun, 22),
  createRecoveryBar(workoutColors.easy, 13),
  createWorkBar(workoutColors.easy, 38),
  createRecoveryBar(workoutColors.long, 19),
  createWorkBar(workoutColors.long, 56),
  createRecoveryBar(workoutColors.tempo, 26),
  createWorkBar(workoutColors.tempo, 77),
  createRecoveryBar(colors.brand, 34),
  createWorkBar(colors.brand, 100),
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
    <View aria-hidden style={styles.illustration}>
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
  illustration: { flexGrow: 1, gap: 6 },
  profile: { flexGrow: 1, minHeight: 96 },
  // Positioned absolutely, because percentage heights need a parent with a definite height.
  bars: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 5,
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
