import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';

import { colors, fontFamilies } from './tokens';

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    // Each weight is a font family of its own; another fontWeight would select a system font.
    config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.brand,
    onPrimary: colors.onAccent,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.surfaceVariant,
    surfaceDisabled: colors.surfaceVariant,
    onSurface: colors.textPrimary,
    onSurfaceVariant: colors.textSecondary,
    onSurfaceDisabled: colors.textLabel,
    outline: colors.outline,
    outlineVariant: colors.outline,
    inverseSurface: colors.selected,
    error: colors.destructive,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.brand,
    background: colors.background,
    card: colors.surface,
    text: colors.textPrimary,
    border: colors.outline,
  },
  fonts: {
    regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
    medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
    bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
    heavy: { fontFamily: fontFamilies.extraBold, fontWeight: 'normal' },
  },
};
