import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, iconSizes, opacities, radii, space } from '@/shared/theme/tokens';

import { AppText } from './AppText';

export function Tag({ label, icon: Icon, color = colors.textSecondary, style }) {
  return (
    <View style={[styles.tag, { backgroundColor: applyOpacity(color, opacities.tint) }, style]}>
      {Icon && <Icon color={color} size={iconSizes.small} />}
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiny,
    paddingHorizontal: space.stack,
    paddingVertical: space.tiny,
    borderRadius: radii.pill,
  },
});
