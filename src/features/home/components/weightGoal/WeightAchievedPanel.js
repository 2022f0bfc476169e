import { useTranslation } from 'react-i18next';

import { useProfile } from '@/shared/hooks/useProfile';
import { formatWeightLoss } from '@/shared/utils/formatGoal';
import { formatCalories } from '@/shared/utils/formatQuantity';

import { GoalAchievedPanel } from '../GoalAchievedPanel';

/** progress.state says what reached the goal: the runs ('achieved') or a weigh-in ('weightReached'). */
export function WeightAchievedPanel({ goal, progress, children }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  return (
    <GoalAchievedPanel
      goal={goal}
      description={t(`home.weightGoal.outcomes.${progress.state}`, {
        calories: formatCalories(progress.burnedKcal).text,
        loss: formatWeightLoss(progress.burnedLossKg, units),
      })}
    >
      {children}
    </GoalAchievedPanel>
  );
}
