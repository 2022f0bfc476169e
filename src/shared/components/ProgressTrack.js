import { Animated, StyleSheet, View } from 'react-native';

import { clamp } from '@/domain/math';
import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { applyOpacity, colors, opacities, radii } from '@/shared/theme/tokens';

/** A horizontal bar filled to `ratio`. `label` is what a screen reader says. */
export function ProgressTrack({ ratio, label, color = colors.positive }) {
  const percent = Math.round(clamp(ratio, 0, 1) * 100);
  const animatedPercent = useAnimatedNumber(percent);
  const width = animatedPercent.interpolate({ inputRange: [0, 100], outputRange: ['0%', '100%'] });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: applyOpacity(color, opacities.tint) }]}
    >
      <Animated.View style={[styles.bar, { width, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
});
