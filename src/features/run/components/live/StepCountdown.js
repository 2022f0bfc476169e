import { useTranslation } from 'react-i18next';

import { METRES_PER_KM } from '@/domain/units';
import { Metric } from '@/shared/components/Metric';
import { useProfile } from '@/shared/hooks/useProfile';
import { formatDistance, formatDuration, formatNumber } from '@/shared/utils/formatQuantity';

import { useLiveRun } from '../../hooks/useLiveRun';

/** What is left of the current step: '150 m left', '1.25 km left' or '0:45 left'. */
export function StepCountdown({ variant }) {
  const { t } = useTranslation();
  const { units } = useProfile();

  function formatRemainder({ guidance: { remainingM, remainingSec } }) {
    if (remainingM === null) {
      return { value: formatDuration(remainingSec), unit: t('run.guidance.timeLeft') };
    }
    const { value, unit } =
      units === 'km' && Math.round(remainingM) < METRES_PER_KM
        ? { value: formatNumber(remainingM), unit: t('units.metres') }
        : formatDistance(remainingM, units, 2);
    return { value, unit: t('run.guidance.distanceLeft', { unit }) };
  }

  const remainder = useLiveRun(formatRemainder);
  return <Metric variant={variant} {...remainder} />;
}
