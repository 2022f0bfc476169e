import { StyleSheet } from 'react-native';

import { NATURAL_LINE_HEIGHT_RATIO, textStyles } from '@/shared/theme/textStyles';

import { AppText } from './AppText';

/** One line of AppText that shrinks to fit its width. Give a nested text fittedTextStyle. */
export function FittedText({ variant, ...textProps }) {
  const { fontSize, lineHeight } = textStyles[variant];
  const paddingVertical = Math.max(0, lineHeight - fontSize * NATURAL_LINE_HEIGHT_RATIO) / 2;
  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.text, { paddingVertical }]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // iOS never shrinks a fixed lineHeight. If rounding makes the frame slightly lower than that, no
  // font size fits and the text is drawn at 4 points.
  text: { lineHeight: null, includeFontPadding: false },
});

export const fittedTextStyle = styles.text;
