import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { getInputBoxStyle } from '@/shared/components/form/NumberInput';
import { NumberTextInput } from '@/shared/components/form/NumberTextInput';
import { textStyles } from '@/shared/theme/textStyles';
import { colors, space } from '@/shared/theme/tokens';

const FIELD_HEIGHT = 108;
const DIGIT_WIDTH = 19;

function getTextAlign(inputIndex, inputCount) {
  if (inputCount === 1) return 'center';
  return inputIndex === 0 ? 'right' : 'left';
}

/** A tile with one large number, or two around a colon. An input is `{ label, value, … }`. */
export function FigureField({ label, unit, inputs, hasError }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[getInputBoxStyle({ isFocused, hasError }), styles.tile]}>
      {inputs.map(({ label: inputLabel, value, ...inputProps }, inputIndex) => (
        <Fragment key={inputLabel}>
          {inputIndex > 0 && (
            <AppText aria-hidden variant="figure">
              {t('tools.speedPace.paceSeparator')}
            </AppText>
          )}
          <NumberTextInput
            aria-label={inputLabel}
            accessibilityHint={unit}
            allowFontScaling={false}
            placeholder={t('tools.noResult')}
            value={value}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              styles.input,
              // flexBasis keeps '5:43' centred although its two parts differ in length.
              {
                flexBasis: value.length * DIGIT_WIDTH,
                textAlign: getTextAlign(inputIndex, inputs.length),
              },
            ]}
            {...inputProps}
          />
        </Fragment>
      ))}
      <View aria-hidden style={styles.captions}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="noteStrong" color={colors.textSecondary}>
          {unit}
        </AppText>
      </View>
    </View>
  );
}

const { fontFamily, fontSize, fontVariant, color } = textStyles.figure;

const styles = StyleSheet.create({
  tile: { flex: 1, height: FIELD_HEIGHT },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily,
    fontSize,
    fontVariant,
    color,
  },
  // Overlays the inputs, so that a tap anywhere on the tile focuses one.
  captions: {
    position: 'absolute',
    inset: space.stack,
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
