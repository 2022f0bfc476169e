const GREEN = '#3DDC84';
const AMBER = '#FFB02E';
const BLUE = '#6EA8FF';
const VIOLET = '#B78CFF';

export const colors = {
  background: '#0B0C0F',
  surface: '#15171B',
  surfaceVariant: '#1D2026',
  outline: '#2B2F37',
  selected: '#31363F',
  inactive: '#3B404A',
  scrim: '#000000B3',
  pressed: '#FFFFFF1F',

  textPrimary: '#F5F6F8',
  textSecondary: '#A6ACB6',
  textLabel: '#8A919D',
  onAccent: '#120B0A',

  brand: '#FF5F4A',
  destructive: '#FF7A7A',
  positive: GREEN,
  caution: AMBER,
  info: BLUE,
  highlight: VIOLET,
};

export const workoutColors = {
  easy: GREEN,
  tempo: AMBER,
  interval: '#FF6B9D',
  long: BLUE,
  walkrun: VIOLET,
  test5k: '#4FD8E8',
};

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
  monoRegular: 'ChivoMono_400Regular',
  monoBold: 'ChivoMono_700Bold',
};

export const space = { tiny: 4, small: 8, stack: 10, medium: 12, card: 16, gutter: 20, large: 28 };

export const radii = { column: 3, bar: 5, control: 12, row: 16, card: 20, sheet: 28, pill: 999 };

export const touchSizes = { minimum: 48, main: 56, running: 64 };

export const iconSizes = { small: 14, medium: 20, large: 28 };

// For applyOpacity: `tint` is a background behind its accent, and `muted` a bar of less importance.
export const opacities = { tint: 0.15, muted: 0.45 };

// Text follows the system text size up to maxScale. From fixedFromSize on it is large already.
export const fontScaling = { maxScale: 1.3, fixedFromSize: 28 };

/** Returns a six-digit hexColor with an opacity from 0 to 1 appended as its alpha channel. */
export function applyOpacity(hexColor, opacity) {
  const alphaHex = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alphaHex.padStart(2, '0')}`;
}
