import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/shared/hooks/useProfile';
import { colors } from '@/shared/theme/tokens';
import { formatGoalTitle } from '@/shared/utils/formatGoal';

import { GoalOutcomePanel } from './GoalOutcomePanel';

export function GoalAchievedPanel({ goal, description, children }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  return (
    <GoalOutcomePanel
      icon={Trophy}
      accent={colors.positive}
      label={t('home.goal.achieved')}
      title={formatGoalTitle(goal, units)}
      description={description}
    >
      {children}
    </GoalOutcomePanel>
  );
}
