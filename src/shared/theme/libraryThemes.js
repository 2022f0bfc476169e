import { DarkTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme } from 'react-native-paper';

import { colors, fontFamilies } from './tokens';

// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing that bundles all of Paper.
export const paperTheme = {
  ...DefaultTheme,
  dark: true,
  fonts: configureFonts({
    // Each weight is a font family of its own; another fontWeight would select a system font.
    config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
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
    inverseOnSurface: colors.textPrimary,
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
