import { StyleSheet, View } from 'react-native';

import { colors, radii, touchSizes } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
const ICON_SIZE = 16;

/**
 * Selects one of `options`, each `{ value, label, icon? }`, shown side by side in one track. They
 * have equal widths, unless isSizedByLabel gives a longer label more.
 */
export function OptionTabs({ label, options, value, onChange, isSizedByLabel = false }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(({ value: optionValue, label: optionLabel, icon: Icon }) => {
        const isSelected = optionValue === value;
        const color = isSelected ? colors.textPrimary : colors.textSecondary;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={isSelected}
            aria-label={optionLabel}
            onPress={() => onChange(optionValue)}
            style={[styles.target, isSizedByLabel && styles.labelSizedTarget]}
          >
            <View style={[styles.option, isSelected && styles.selectedOption]}>
              {Icon && <Icon color={color} size={ICON_SIZE} />}
              <AppText variant="noteStrong" color={color} align="center" style={styles.label}>
                {optionLabel}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: touchSizes.minimum,
    padding: TRACK_PADDING,
    borderRadius: radii.row,
  },
  // minWidth keeps a one-word label, which cannot wrap, whole at a large text size.
  labelSizedTarget: { flexBasis: 'auto', minWidth: '30%' },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.control,
  },
  selectedOption: { backgroundColor: colors.selected },
  label: { flexShrink: 1 },
});
