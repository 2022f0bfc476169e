import { StyleSheet } from 'react-native';

import {
  applyOpacity,
  colors,
  fontFamilies,
  opacities,
  radii,
  space,
  touchSizes,
} from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `role` is 'radio' or 'checkbox'. Put the chips of a group in a view with chipRowStyle. */
export function ChoiceChip({
  role,
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  style,
}) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      <AppText variant="noteStrong" style={[styles.label, isSelected && styles.selectedLabel]}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Makes rows of columnCount equal chips: with the gaps, one more chip of this width does not fit. */
export function getChipColumnStyle(columnCount) {
  return { flexBasis: `${100 / (columnCount + 1)}%` };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: touchSizes.minimum,
    minHeight: touchSizes.minimum,
    paddingHorizontal: space.tiny / 2,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  selectedChip: {
    borderColor: colors.brand,
    backgroundColor: applyOpacity(colors.brand, opacities.tint),
  },
  label: { fontSize: 13, color: colors.textSecondary },
  selectedLabel: { fontFamily: fontFamilies.extraBold, color: colors.textPrimary },
});

export const chipRowStyle = styles.row;
