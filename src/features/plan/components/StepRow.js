import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Metric } from '@/shared/components/Metric';
import { StepMarker } from '@/shared/components/workout/StepMarker';
import { useProfile } from '@/shared/hooks/useProfile';
import { space } from '@/shared/theme/tokens';
import { formatIncline, formatPace, formatSpeed } from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';
import { formatStepLength } from '@/shared/utils/formatWorkout';

export function StepRow({ step, color }) {
  const { t } = useTranslation();
  const { units } = useProfile();

  return (
    <View accessible style={styles.row}>
      <StepMarker step={step} color={color} />
      <View style={styles.texts}>
        <AppText variant="rowTitle">{t(`workout.steps.${step.kind}`)}</AppText>
        <AppText variant="mono">
          {joinWithDots([formatStepLength(step, units), formatIncline(step.inclinePct).text])}
        </AppText>
      </View>
      <View style={styles.speed}>
        <Metric {...formatSpeed(step.speedKmh, units)} />
        <AppText variant="monoSmall">{formatPace(step.speedKmh, units).text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  texts: { flex: 1 },
  speed: { alignItems: 'flex-end' },
});
