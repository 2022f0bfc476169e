import { colors } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { FittedText, fittedTextStyle } from './FittedText';

// An ordinary space at the unit's small size is too narrow beside a large figure.
const THREE_PER_EM_SPACE = '\u2004';

function getUnitVariant(variant) {
  if (variant === 'figureHuge') return 'rowTitle';
  return variant.startsWith('figure') ? 'noteStrong' : 'caption';
}

/** A number with a small, secondary unit. Spread a quantity into it: `{...formatSpeed(…)}`. */
export function Metric({ value, unit, variant = 'monoLarge', color, align }) {
  return (
    <FittedText variant={variant} color={color} align={align}>
      {value}
      {unit && (
        <AppText
          variant={getUnitVariant(variant)}
          color={colors.textSecondary}
          style={fittedTextStyle}
        >
          {THREE_PER_EM_SPACE + unit}
        </AppText>
      )}
    </FittedText>
  );
}
