import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { useToday } from '@/shared/hooks/useToday';
import { workoutColors } from '@/shared/theme/tokens';

export function WorkoutAction({ workout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const accent = workoutColors[workout.type];

  if (workout.isInProgress) {
    return (
      <ActionButton
        accent={accent}
        label={t('plan.detail.returnToRun')}
        onPress={() => navigation.navigate('LiveRun')}
      />
    );
  }
  if (workout.state === 'done') {
    return (
      <ActionButton
        accent={accent}
        label={t('plan.detail.viewRun')}
        onPress={() => navigation.navigate('RunSummary', { runId: workout.runId })}
      />
    );
  }
  if (workout.state === 'missed') {
    return (
      <>
        <AppText variant="note" align="center">
          {t('plan.detail.missedHint')}
        </AppText>
        <ActionButton
          variant="outlined"
          label={t('plan.detail.addRun')}
          onPress={() => navigation.navigate('AddRun', { localDate: workout.localDate })}
        />
      </>
    );
  }
  return (
    <>
      {workout.localDate !== today && (
        <AppText variant="note" align="center">
          {t('plan.detail.movesToToday')}
        </AppText>
      )}
      <ActionButton
        accent={accent}
        icon={Play}
        label={t('plan.detail.start')}
        onPress={() => navigation.navigate('RunSetup', { workoutId: workout.id })}
      />
    </>
  );
}
