import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontFamilies, radii, space, touchSizes } from '@/shared/theme/tokens';

import { AppText } from '../AppText';
import { NumberTextInput } from './NumberTextInput';

/** A boxed number input with its unit. `label` is what a screen reader says. */
export function NumberInput({ label, unit, hasError, onBlur, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[getInputBoxStyle({ isFocused, hasError }), style]}>
      <NumberTextInput
        aria-label={label}
        accessibilityHint={unit}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input}
        {...inputProps}
      />
      {unit && (
        <View aria-hidden style={styles.unit}>
          <AppText variant="noteStrong" color={colors.textSecondary}>
            {unit}
          </AppText>
        </View>
      )}
    </View>
  );
}

export function getInputBoxStyle({ isFocused, hasError }) {
  return [styles.box, isFocused && styles.focused, hasError && styles.invalid];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchSizes.main,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  // Not the brand colour, which is too close to that of an error.
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.destructive },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 14,
    fontFamily: fontFamilies.monoBold,
    fontSize: 20,
    color: colors.textPrimary,
  },
  // Overlays the input, so that a tap on the unit focuses it too.
  unit: { position: 'absolute', right: space.medium, pointerEvents: 'none' },
});
