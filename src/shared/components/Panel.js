import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { applyOpacity, colors, radii, space } from '@/shared/theme/tokens';

import { Touchable } from './Touchable';

function AccentGradient({ accent }) {
  const gradientId = useId();
  return (
    <View style={styles.gradient}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0.3" y1="0" x2="0.7" y2="1">
            <Stop offset="0" stopColor={accent} stopOpacity={0.17} />
            <Stop offset="1" stopColor={accent} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The bordered card. `accent` tints it, and onPress makes all of it a button. */
export function Panel({ accent, onPress, style, children, ...containerProps }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.panel, accent && { borderColor: applyOpacity(accent, 0.33) }, style]}
      {...containerProps}
    >
      {accent && <AccentGradient accent={accent} />}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.small,
    padding: space.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
