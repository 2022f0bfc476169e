import { TouchableRipple } from 'react-native-paper';

import { useHapticPress } from '@/shared/hooks/useHapticPress';
import { colors } from '@/shared/theme/tokens';

/** The base of custom controls: adds a role, a pressed highlight and a haptic. */
export function Touchable({ role = 'button', onPress, children, ...pressableProps }) {
  const handlePress = useHapticPress(onPress);
  return (
    <TouchableRipple
      borderless
      role={role}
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
