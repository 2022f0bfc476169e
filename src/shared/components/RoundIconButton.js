import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

import { useHapticPress } from '@/shared/hooks/useHapticPress';
import { colors, iconSizes, radii, touchSizes } from '@/shared/theme/tokens';

/** `label` is what a screen reader says. isPlain omits the disc, for use inside a panel. */
export function RoundIconButton({ icon: Icon, label, isPlain = false, isDisabled, onPress }) {
  const handlePress = useHapticPress(onPress);
  const iconColor = isDisabled ? colors.inactive : colors.textPrimary;
  return (
    <IconButton
      icon={() => <Icon color={iconColor} size={iconSizes.medium} />}
      accessibilityLabel={label}
      mode={isPlain ? undefined : 'outlined'}
      containerColor={isPlain ? undefined : colors.surface}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchSizes.minimum,
    height: touchSizes.minimum,
    borderRadius: radii.pill,
    margin: 0,
  },
});
