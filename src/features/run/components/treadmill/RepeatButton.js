import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/shared/components/Touchable';
import { useHapticPress } from '@/shared/hooks/useHapticPress';
import { useServices } from '@/shared/hooks/useServices';
import { colors, iconSizes, touchSizes } from '@/shared/theme/tokens';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 100;

/** Calls onPress for a tap, and repeatedly while held. */
export function RepeatButton({ icon: Icon, label, isAtLimit, onPress, style }) {
  const { clock } = useServices().platform;
  const [isHeld, setIsHeld] = useState(false);
  const pressWithHaptic = useHapticPress(onPress);
  const handleRepeat = useEffectEvent(pressWithHaptic);

  useEffect(() => {
    if (!isHeld || isAtLimit) return undefined;
    return clock.startInterval(() => handleRepeat(), REPEAT_INTERVAL_MS);
  }, [clock, isHeld, isAtLimit]);

  function handleLongPress() {
    pressWithHaptic();
    setIsHeld(true);
  }

  // Not disabled at the limit: a button that is disabled while held may never report its release.
  return (
    <Touchable
      aria-label={label}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onPress}
      onLongPress={handleLongPress}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, style]}
    >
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
