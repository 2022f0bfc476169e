import { TouchableRipple } from 'react-native-paper';

import { useHapticPress } from '@/shared/hooks/useHapticPress';
import { colors } from '@/shared/theme/tokens';

// On Android 7 and 8, Paper's default ripple would replace the view's background and border.
const ANDROID_RIPPLE = { color: colors.pressed, foreground: true };

/** The base of custom controls: adds a role, a pressed highlight and a haptic. */
export function Touchable({ role = 'button', onPress, children, ...pressableProps }) {
  const handlePress = useHapticPress(onPress);
  return (
    <TouchableRipple
      borderless
      role={role}
      background={ANDROID_RIPPLE}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={handlePress}
      {...pressableProps}
    >
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}
