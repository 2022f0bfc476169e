import { StyleSheet } from 'react-native';

import { colors, fontFamilies } from './tokens';

// Of both Inter and Chivo Mono.
export const NATURAL_LINE_HEIGHT_RATIO = 1.2;

function createTextStyle(fontFamily, fontSize, lineHeight, color = colors.textPrimary) {
  return { fontFamily, fontSize, lineHeight, color, letterSpacing: 0 };
}

// Tabular figures have equal widths, so a changing number does not shift.
function createFigureStyle(fontSize, letterSpacing) {
  return {
    ...createTextStyle(
      fontFamilies.extraBold,
      fontSize,
      Math.round(fontSize * NATURAL_LINE_HEIGHT_RATIO),
    ),
    fontVariant: ['tabular-nums'],
    letterSpacing,
  };
}

export const textStyles = StyleSheet.create({
  title: { ...createTextStyle(fontFamilies.extraBold, 34, 41), letterSpacing: -1 },
  cardTitle: { ...createTextStyle(fontFamilies.extraBold, 22, 28), letterSpacing: -0.4 },
  rowTitle: { ...createTextStyle(fontFamilies.semiBold, 17, 22), letterSpacing: -0.2 },
  button: createTextStyle(fontFamilies.extraBold, 17, 22),
  body: createTextStyle(fontFamilies.regular, 15, 22, colors.textSecondary),
  bodyStrong: createTextStyle(fontFamilies.semiBold, 15, 20),
  note: createTextStyle(fontFamilies.regular, 14, 20, colors.textSecondary),
  noteStrong: createTextStyle(fontFamilies.semiBold, 14, 20),
  caption: createTextStyle(fontFamilies.semiBold, 12, 16, colors.textSecondary),
  label: {
    ...createTextStyle(fontFamilies.semiBold, 11, 16, colors.textLabel),
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },

  figureHero: createFigureStyle(100, -2),
  figureHuge: createFigureStyle(56, -1),
  figureLarge: createFigureStyle(40, -0.5),
  figure: createFigureStyle(30, -0.3),
  monoLarge: { ...createTextStyle(fontFamilies.monoBold, 20, 26), letterSpacing: -0.5 },
  monoStrong: createTextStyle(fontFamilies.monoBold, 15, 20),
  mono: {
    ...createTextStyle(fontFamilies.monoRegular, 13, 18, colors.textSecondary),
    letterSpacing: -0.4,
  },
  monoSmall: createTextStyle(fontFamilies.monoRegular, 11, 14, colors.textLabel),
});
