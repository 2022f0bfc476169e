import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/shared/hooks/useProfile';
import { colors } from '@/shared/theme/tokens';
import { formatGoalTitle, formatWeightLoss } from '@/shared/utils/formatGoal';
import { formatCalories } from '@/shared/utils/formatQuantity';

import { GoalOutcomePanel } from '../GoalOutcomePanel';
import { WeighInRow } from './WeighInRow';

export function WeightAchievedPanel({ goal, progress }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  return (
    <GoalOutcomePanel
      icon={Trophy}
      accent={colors.positive}
      label={t('home.goal.achieved')}
      title={formatGoalTitle(goal, units)}
      description={t('home.weightGoal.achieved', {
        calories: formatCalories(progress.burnedKcal).text,
        loss: formatWeightLoss(progress.burnedLossKg, units),
      })}
    >
      <WeighInRow goal={goal} />
    </GoalOutcomePanel>
  );
}
