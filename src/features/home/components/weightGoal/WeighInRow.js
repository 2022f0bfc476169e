import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTargetWeightKg } from '@/domain/goal/weightGoal';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { Metric } from '@/shared/components/Metric';
import { useProfile } from '@/shared/hooks/useProfile';
import { formatWeight } from '@/shared/utils/formatQuantity';
import { preventBreaksAfterNumbers } from '@/shared/utils/formatText';

import { PanelSection } from '../SectionedPanel';

export function WeighInRow({ goal, onLogWeight }) {
  const { t } = useTranslation();
  const { units, weightKg } = useProfile();
  const targetWeight = formatWeight(getTargetWeightKg(goal), units).text;

  return (
    <PanelSection isFooter>
      <View accessible style={styles.weights}>
        <Metric {...formatWeight(weightKg, units)} />
        <AppText variant="caption">
          {preventBreaksAfterNumbers(t('home.weightGoal.targetWeight', { targetWeight }))}
        </AppText>
      </View>
      <ActionButton
        variant="outlined"
        size="minimum"
        label={t('weight.logWeight')}
        onPress={onLogWeight}
      />
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  weights: { flex: 1 },
});
