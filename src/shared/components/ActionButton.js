import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { useHapticPress } from '@/shared/hooks/useHapticPress';
import { textStyles } from '@/shared/theme/textStyles';
import { colors, fontScaling, iconSizes, radii, space, touchSizes } from '@/shared/theme/tokens';

import { useGuardedPress } from './DoubleTapGuard';

function getVariantProps(variant, accent) {
  return {
    filled: { mode: 'contained', buttonColor: accent ?? colors.brand, textColor: colors.onAccent },
    outlined: {
      mode: 'outlined',
      buttonColor: colors.surfaceVariant,
      textColor: accent ?? colors.textPrimary,
    },
    text: { mode: 'text', textColor: accent ?? colors.textSecondary },
  }[variant];
}

/**
 * @param {object} props
 * @param {'filled'|'outlined'|'text'} [props.variant] `accent` is the fill of 'filled' and the text
 *   colour of the others.
 * @param {'minimum'|'main'|'running'} [props.size] A key of touchSizes.
 */
export function ActionButton({
  label,
  accessibilityLabel = label,
  icon: Icon,
  variant = 'filled',
  size = 'main',
  accent,
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const handlePress = useGuardedPress(useHapticPress(onPress));
  const isSmall = size === 'minimum';
  const { fontFamily, fontSize, lineHeight } = isSmall ? textStyles.bodyStrong : textStyles.button;
  return (
    <Button
      compact
      {...getVariantProps(variant, accent)}
      accessibilityLabel={accessibilityLabel}
      icon={Icon && (({ color }) => <Icon color={color} size={iconSizes.medium} />)}
      loading={isLoading}
      disabled={isDisabled}
      maxFontSizeMultiplier={fontScaling.maxScale}
      onPress={handlePress}
      style={[{ borderRadius: isSmall ? radii.pill : radii.card }, style]}
      contentStyle={[styles.content, { minHeight: touchSizes[size] }]}
      labelStyle={{ fontFamily, fontSize, lineHeight }}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.small },
});
