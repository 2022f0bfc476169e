import { StyleSheet } from 'react-native';

import { Touchable } from '@/shared/components/Touchable';
import { useHapticPress } from '@/shared/hooks/useHapticPress';
import { colors, iconSizes, touchSizes } from '@/shared/theme/tokens';

import { useHoldPress } from '../../hooks/useHoldPress';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 100;

/** Calls onPress for a tap, and repeatedly while held. */
export function RepeatButton({ icon: Icon, label, isAtLimit, onPress, style }) {
  const pressWithHaptic = useHapticPress(onPress);
  const { pressProps } = useHoldPress({
    delayMs: REPEAT_DELAY_MS,
    repeatIntervalMs: REPEAT_INTERVAL_MS,
    onHold: () => !isAtLimit && pressWithHaptic(),
    onTap: onPress,
  });

  // Not disabled at the limit: a button that is disabled while held may never report its release.
  return (
    <Touchable aria-label={label} {...pressProps} style={[styles.button, style]}>
      <Icon color={isAtLimit ? colors.inactive : colors.textPrimary} size={iconSizes.large} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: touchSizes.running,
    height: touchSizes.running,
    backgroundColor: colors.surfaceVariant,
  },
});
