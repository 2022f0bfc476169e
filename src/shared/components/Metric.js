import { colors } from '@/shared/theme/tokens';

import { AppText } from './AppText';

function getUnitVariant(variant) {
  if (variant === 'figureHuge') return 'rowTitle';
  return variant.startsWith('figure') ? 'noteStrong' : 'caption';
}

/** A number with a small, secondary unit. Spread a quantity into it: `{...formatSpeed(…)}`. */
export function Metric({ value, unit, variant = 'monoLarge', color, align }) {
  const unitVariant = getUnitVariant(variant);
  return (
    <AppText variant={variant} color={color} align={align} numberOfLines={1} adjustsFontSizeToFit>
      {value}
      {unit && <AppText variant={unitVariant} color={colors.textSecondary}>{` ${unit}`}</AppText>}
    </AppText>
  );
}
