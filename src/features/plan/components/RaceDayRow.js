import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { calculateSpeedKmh } from '@/domain/speed';
import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { colors } from '@/shared/theme/tokens';
import { formatDistance, formatPace } from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';
import { formatRaceName } from '@/shared/utils/formatWorkout';

import { formatDayName } from '../utils/formatDayName';

export function RaceDayRow({ goal: { targetDate, raceDistanceM, targetTimeSec } }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const today = useToday();

  return (
    <IconRowPanel
      accessible
      isHighlighted
      icon={Flag}
      color={colors.brand}
      eyebrow={joinWithDots([formatDayName(targetDate, today), t('plan.raceDay')])}
      title={formatRaceName(raceDistanceM)}
      metrics={joinWithDots([
        formatDistance(raceDistanceM, units).text,
        formatPace(calculateSpeedKmh(raceDistanceM, targetTimeSec), units).text,
      ])}
    />
  );
}
