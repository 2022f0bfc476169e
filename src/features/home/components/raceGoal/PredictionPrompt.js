import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { useProfile } from '@/shared/hooks/useProfile';
import { formatGoalTitle } from '@/shared/utils/formatGoal';

import { PanelHeader } from '../PanelHeader';
import { PanelSection } from '../SectionedPanel';

export function PredictionPrompt({ goal }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  return (
    <PanelSection>
      <PanelHeader icon={Timer} label={t('home.goal.label')} title={formatGoalTitle(goal, units)} />
      <View>
        <AppText variant="noteStrong">{t(`home.prediction.prompt.${units}`)}</AppText>
        <AppText variant="note">{t('home.prediction.exclusions')}</AppText>
      </View>
    </PanelSection>
  );
}
