import { Platform, TextInput } from 'react-native';

import { colors, fontScaling } from '@/shared/theme/tokens';

// No number pad on iOS has a minus key, and on Android only 'numeric' accepts one.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function getKeyboardType({ isInteger, isSigned }) {
  if (isSigned) return SIGNED_KEYBOARD_TYPE;
  return isInteger ? 'number-pad' : 'decimal-pad';
}

/** An unstyled TextInput with the keyboard for a decimal, an integer or a signed number. */
export function NumberTextInput({ isInteger, isSigned, ...inputProps }) {
  return (
    <TextInput
      keyboardType={getKeyboardType({ isInteger, isSigned })}
      // On iOS this adds a Done toolbar to the number pad, which has no return key.
      returnKeyType="done"
      keyboardAppearance="dark"
      selectTextOnFocus
      selectionColor={colors.brand}
      placeholderTextColor={colors.textLabel}
      maxFontSizeMultiplier={fontScaling.maxScale}
      {...inputProps}
    />
  );
}
