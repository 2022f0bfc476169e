import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/shared/components/sheet/BottomSheet';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { colors } from '@/shared/theme/tokens';
import { formatDayAndMonth } from '@/shared/utils/formatDate';
import { formatWeightLoss } from '@/shared/utils/formatGoal';
import { formatCalories } from '@/shared/utils/formatQuantity';

import { GoalOutcomePanel } from '../GoalOutcomePanel';
import { TargetDateForm } from './TargetDateForm';

/** Shows what a weight goal reached by its date, and offers a new date. */
export function OverduePanel({ goal, progress, children }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <GoalOutcomePanel
        icon={CalendarClock}
        accent={colors.caution}
        label={t('home.weightGoal.overdue.label', {
          date: formatDayAndMonth(goal.targetDate, today),
        })}
        title={t('home.weightGoal.overdue.title', {
          reached: formatWeightLoss(progress.burnedLossKg, units),
          target: formatWeightLoss(goal.targetLossKg, units),
        })}
        description={t('home.weightGoal.overdue.description', {
          calories: formatCalories(progress.burnedKcal).text,
        })}
        primaryAction={{ label: t('home.newDate.title'), onPress: () => setIsSheetOpen(true) }}
      >
        {children}
      </GoalOutcomePanel>
      <BottomSheet isOpen={isSheetOpen} title={t('home.newDate.title')} onClose={closeSheet}>
        <TargetDateForm goal={goal} progress={progress} onSaved={closeSheet} />
      </BottomSheet>
    </>
  );
}
