import { Text } from 'react-native';

import { textStyles } from '@/shared/theme/textStyles';
import { fontScaling } from '@/shared/theme/tokens';

/** `variant` is a key of textStyles. A nested AppText needs its own variant. */
export function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const variantStyle = textStyles[variant];
  const isScalable = variantStyle.fontSize < fontScaling.fixedFromSize;
  return (
    <Text
      maxFontSizeMultiplier={isScalable ? fontScaling.maxScale : 1}
      style={[variantStyle, color && { color }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
