import { useTranslation } from 'react-i18next';

import { useProfile } from '@/shared/hooks/useProfile';
import { formatWeightLoss } from '@/shared/utils/formatGoal';
import { formatCalories } from '@/shared/utils/formatQuantity';

import { GoalAchievedPanel } from '../GoalAchievedPanel';
import { WeighInRow } from './WeighInRow';

export function WeightAchievedPanel({ goal, progress }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  return (
    <GoalAchievedPanel
      goal={goal}
      description={t('home.weightGoal.achieved', {
        calories: formatCalories(progress.burnedKcal).text,
        loss: formatWeightLoss(progress.burnedLossKg, units),
      })}
    >
      <WeighInRow goal={goal} />
    </GoalAchievedPanel>
  );
}
