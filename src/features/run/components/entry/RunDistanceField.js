import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { calculateSpeedKmh } from '@/domain/speed';
import { NumberField } from '@/shared/components/form/NumberField';
import { useProfile } from '@/shared/hooks/useProfile';
import { formatPace, formatSpeed, getUnitLabel } from '@/shared/utils/formatQuantity';

import { createDistanceRules, parseDistanceM } from '../../utils/runEntryRules';

/**
 * The form's `distance`, with the pace that it gives. getDurationSec(formValues) returns the run's
 * duration, or null while that is invalid.
 */
export function RunDistanceField({ control, getDurationSec }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const formValues = useWatch({ control });
  const distanceM = parseDistanceM(formValues.distance, units);
  const durationSec = getDurationSec(formValues);

  function formatHint() {
    const speedKmh = calculateSpeedKmh(distanceM, durationSec);
    return t('summary.paceHint', {
      pace: formatPace(speedKmh, units).text,
      speed: formatSpeed(speedKmh, units).text,
    });
  }

  return (
    <NumberField
      control={control}
      name="distance"
      label={t('summary.distance')}
      unit={getUnitLabel('distance', units)}
      hint={distanceM > 0 && durationSec !== null ? formatHint() : undefined}
      validate={createDistanceRules(getDurationSec, units)}
    />
  );
}
