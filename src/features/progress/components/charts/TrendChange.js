import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/shared/components/Tag';
import { colors } from '@/shared/theme/tokens';

/** The change from the first of `points` to the last. Both keys are catalogue keys. */
export function TrendChange({ points, decreaseKey, increaseKey, formatValue }) {
  const { t } = useTranslation();
  const change = points.at(-1).value - points[0].value;
  if (change === 0) return null;

  const values = { change: formatValue(Math.abs(change)) };
  return change < 0 ? (
    <Tag icon={TrendingDown} color={colors.positive} label={t(decreaseKey, values)} />
  ) : (
    <Tag icon={TrendingUp} label={t(increaseKey, values)} />
  );
}
