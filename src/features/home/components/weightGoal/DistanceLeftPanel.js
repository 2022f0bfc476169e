import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { LabelRow } from '@/shared/components/LabelRow';
import { Metric } from '@/shared/components/Metric';
import { ProgressTrack } from '@/shared/components/ProgressTrack';
import { Tag } from '@/shared/components/Tag';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { formatDayAndMonth } from '@/shared/utils/formatDate';
import { formatWeightLoss } from '@/shared/utils/formatGoal';
import { formatCalories, formatDistance, formatNumber } from '@/shared/utils/formatQuantity';

import { PanelSection, SectionedPanel } from '../SectionedPanel';

// A long distance is an estimate, so only a short one gets a decimal.
const MAX_DISTANCE_WITH_DECIMAL_M = 20000;

function Projection({ goal, progress: { projectedDate, projectedLossKg } }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const today = useToday();
  const isOnSchedule = projectedDate <= goal.targetDate;
  return (
    <AppText variant="note">
      {t(isOnSchedule ? 'home.weightGoal.onSchedule' : 'home.weightGoal.behindSchedule', {
        projectedDate: formatDayAndMonth(projectedDate, today),
        projectedLoss: formatWeightLoss(projectedLossKg, units),
        targetDate: formatDayAndMonth(goal.targetDate, today),
      })}
    </AppText>
  );
}

export function DistanceLeftPanel({ goal, progress, children }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const today = useToday();
  const { remainingDistanceM, burnedKcal, targetKcal } = progress;
  const decimalCount = remainingDistanceM < MAX_DISTANCE_WITH_DECIMAL_M ? 1 : 0;
  const { value, unit } = formatDistance(remainingDistanceM, units, decimalCount);
  const caloriesText = t('home.weightGoal.calories', {
    burned: formatNumber(burnedKcal),
    target: formatCalories(targetKcal).text,
  });

  return (
    <SectionedPanel>
      <PanelSection>
        <View>
          <LabelRow
            label={t('home.weightGoal.label', { loss: formatWeightLoss(goal.targetLossKg, units) })}
          >
            <Tag
              icon={Calendar}
              label={t('home.weightGoal.deadline', {
                date: formatDayAndMonth(goal.targetDate, today),
              })}
            />
          </LabelRow>
          <Metric variant="figureLarge" value={value} unit={t('home.weightGoal.toGo', { unit })} />
        </View>
        <ProgressTrack ratio={burnedKcal / targetKcal} label={t('home.weightGoal.progress')} />
        <AppText variant="mono">{caloriesText}</AppText>
        <Projection goal={goal} progress={progress} />
      </PanelSection>
      {children}
    </SectionedPanel>
  );
}
