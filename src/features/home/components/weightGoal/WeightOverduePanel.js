import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { colors } from '@/shared/theme/tokens';
import { formatDayAndMonth } from '@/shared/utils/formatDate';
import { formatWeightLoss } from '@/shared/utils/formatGoal';
import { formatCalories } from '@/shared/utils/formatQuantity';

import { GoalOutcomePanel } from '../GoalOutcomePanel';

/** Shows what a weight goal has reached once its date has passed, and offers a new date. */
export function WeightOverduePanel({ goal, progress, onPickDate, children }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const date = formatDayAndMonth(goal.targetDate, useToday());
  return (
    <GoalOutcomePanel
      icon={CalendarClock}
      accent={colors.caution}
      label={t('home.weightGoal.overdue.label', { date })}
      title={t('home.weightGoal.overdue.title', {
        reached: formatWeightLoss(progress.burnedLossKg, units),
        target: formatWeightLoss(goal.targetLossKg, units),
      })}
      description={t('home.weightGoal.overdue.description', {
        calories: formatCalories(progress.burnedKcal).text,
      })}
      primaryAction={{ label: t('home.newDate.title'), onPress: onPickDate }}
    >
      {children}
    </GoalOutcomePanel>
  );
}
