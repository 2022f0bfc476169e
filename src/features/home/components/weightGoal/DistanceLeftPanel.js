import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { LabelRow } from '@/shared/components/LabelRow';
import { Metric } from '@/shared/components/Metric';
import { ProgressTrack } from '@/shared/components/ProgressTrack';
import { useProfile } from '@/shared/hooks/useProfile';
import { formatWeightLoss } from '@/shared/utils/formatGoal';
import { formatCalories, formatDistance, formatNumber } from '@/shared/utils/formatQuantity';

import { PanelSection, SectionedPanel } from '../SectionedPanel';
import { DateProjection } from './DateProjection';

// A long distance is an estimate, so only a short one gets a decimal.
const MAX_DISTANCE_WITH_DECIMAL_M = 20000;

export function DistanceLeftPanel({ goal, progress, children }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { remainingDistanceM, burnedKcal, targetKcal } = progress;
  const decimalCount = remainingDistanceM < MAX_DISTANCE_WITH_DECIMAL_M ? 1 : 0;
  const { value, unit } = formatDistance(remainingDistanceM, units, decimalCount);
  const loss = formatWeightLoss(goal.targetLossKg, units);

  return (
    <SectionedPanel>
      <PanelSection>
        <View>
          <LabelRow label={t('home.weightGoal.label', { loss })} />
          <Metric variant="figureLarge" value={value} unit={t('home.weightGoal.toGo', { unit })} />
        </View>
        <ProgressTrack ratio={burnedKcal / targetKcal} label={t('home.weightGoal.progress')} />
        <AppText variant="mono">
          {t('home.weightGoal.calories', {
            burned: formatNumber(burnedKcal),
            target: formatCalories(targetKcal).text,
          })}
        </AppText>
        <DateProjection goal={goal} progress={progress} />
      </PanelSection>
      {children}
    </SectionedPanel>
  );
}
