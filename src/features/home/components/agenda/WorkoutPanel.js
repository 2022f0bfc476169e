import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { estimateWorkoutTotals } from '@/domain/workoutSteps';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { LabelRow } from '@/shared/components/LabelRow';
import { RowChevron } from '@/shared/components/RowChevron';
import { SpeedProfile } from '@/shared/components/workout/SpeedProfile';
import { useProfile } from '@/shared/hooks/useProfile';
import { space, workoutColors } from '@/shared/theme/tokens';
import {
  formatDistance,
  formatEstimatedDuration,
  formatIncline,
  formatRunDistance,
  formatSpeed,
} from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';
import { formatWorkoutTitle } from '@/shared/utils/formatWorkout';

import { PanelSection, SectionedPanel } from '../SectionedPanel';

const SPEED_PROFILE_HEIGHT = 42;

function formatWorkoutMetrics(workout, profile) {
  const { durationSec } = estimateWorkoutTotals(workout.steps, profile);
  return joinWithDots([
    formatDistance(workout.targetDistanceM, profile.units).text,
    formatEstimatedDuration(durationSec).text,
    formatSpeed(workout.speedKmh, profile.units).text,
    formatIncline(workout.inclinePct).text,
  ]);
}

export function WorkoutPanel({ workout, partialRun }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const color = workoutColors[workout.type];
  const routeParams = { workoutId: workout.id };

  return (
    <SectionedPanel accent={color}>
      <PanelSection
        accessibilityHint={t('home.workout.detailsHint')}
        onPress={() => navigation.navigate('WorkoutDetail', routeParams)}
        style={styles.summary}
      >
        <View style={styles.texts}>
          <LabelRow label={t('home.workout.label')} color={color}>
            <RowChevron />
          </LabelRow>
          <AppText variant="cardTitle">{formatWorkoutTitle(workout, profile.units)}</AppText>
          <AppText variant="mono">{formatWorkoutMetrics(workout, profile)}</AppText>
        </View>
        <SpeedProfile steps={workout.steps} color={color} height={SPEED_PROFILE_HEIGHT} />
      </PanelSection>
      <PanelSection style={styles.action}>
        {partialRun && (
          <AppText variant="note">
            {t('home.workout.partialRun', {
              distance: formatRunDistance(partialRun.distanceM, profile.units).text,
            })}
          </AppText>
        )}
        <ActionButton
          label={workout.isInProgress ? t('home.workout.continue') : t('home.start')}
          icon={Play}
          accent={color}
          onPress={() => navigation.navigate('RunSetup', routeParams)}
        />
      </PanelSection>
    </SectionedPanel>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.stack, paddingBottom: space.medium },
  texts: { gap: 2 },
  action: { paddingTop: 0 },
});
