import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme/tokens';

import { FieldFrame } from './FieldFrame';
import { NumberInput } from './NumberInput';
import { useField } from './useField';

/**
 * One value typed in several inputs, because a number pad has no colon: a time or a height.
 * partNames are keys of forms.parts in the catalogue, such as ['minutes', 'seconds'], and the
 * field's value is an object with the text typed for each.
 */
export function MultipartField({ control, name, validate, deps, label, hint, partNames }) {
  const { t } = useTranslation();
  const { value, error, onChange, onBlur, frameRef } = useField({ control, name, validate, deps });

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <View style={styles.row}>
        {partNames.map((partName) => (
          <NumberInput
            key={partName}
            isInteger
            label={t(`forms.parts.${partName}`, { label })}
            unit={t(`units.${partName}`)}
            value={value[partName]}
            hasError={Boolean(error)}
            onChangeText={(text) => onChange({ ...value, [partName]: text })}
            onBlur={onBlur}
            style={partName === 'minutes' ? styles.minutesPart : styles.part}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.small },
  part: { flex: 1 },
  // Its unit is the longest, and would touch the digits on a narrow screen with large text.
  minutesPart: { flex: 1.25 },
});
