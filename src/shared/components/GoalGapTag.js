import { useTranslation } from 'react-i18next';

import { colors } from '@/shared/theme/tokens';
import { formatDuration } from '@/shared/utils/formatQuantity';

import { Tag } from './Tag';

/** Shows how far the finish time timeSec is over or under targetTimeSec. */
export function GoalGapTag({ timeSec, targetTimeSec }) {
  const { t } = useTranslation();
  const gapSec = Math.round(timeSec) - targetTimeSec;
  const gap = formatDuration(Math.abs(gapSec));
  if (gapSec > 0) return <Tag label={t('home.goalGap.over', { gap })} color={colors.caution} />;
  if (gapSec < 0) return <Tag label={t('home.goalGap.under', { gap })} color={colors.positive} />;
  return <Tag label={t('home.goalGap.equal')} />;
}
