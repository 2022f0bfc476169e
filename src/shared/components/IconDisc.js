import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, opacities, radii } from '@/shared/theme/tokens';

const ICON_TO_DISC_RATIO = 0.48;

export function IconDisc({
  icon: Icon,
  color = colors.textSecondary,
  isFilled = false,
  size = 44,
}) {
  const backgroundColor = isFilled ? color : applyOpacity(color, opacities.tint);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon color={isFilled ? colors.onAccent : color} size={size * ICON_TO_DISC_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
