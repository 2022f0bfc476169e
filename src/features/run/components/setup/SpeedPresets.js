import { useTranslation } from 'react-i18next';

import { roundToTreadmillSpeed } from '@/domain/speed';
import { ChoiceChips } from '@/shared/components/ChoiceChips';
import { useProfile } from '@/shared/hooks/useProfile';
import { formatSpeed } from '@/shared/utils/formatQuantity';

export function SpeedPresets({ trainingSpeeds, speedKmh, onChange }) {
  const { t } = useTranslation();
  const { units } = useProfile();

  function buildOption(stepKind, presetKmh) {
    const value = roundToTreadmillSpeed(presetKmh, units);
    return { value, label: `${t(`workout.steps.${stepKind}`)} ${formatSpeed(value, units).value}` };
  }

  const options = [
    buildOption('walk', trainingSpeeds.walkKmh),
    buildOption('easy', trainingSpeeds.easyKmh),
    buildOption('tempo', trainingSpeeds.tempoKmh),
  ];
  return (
    <ChoiceChips
      label={t('run.setup.presets')}
      options={options}
      value={speedKmh}
      onChange={onChange}
    />
  );
}
