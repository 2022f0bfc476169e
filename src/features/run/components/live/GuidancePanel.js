import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLiveRun } from '@/features/run/hooks/useLiveRun';
import { AppText } from '@/shared/components/AppText';
import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { Panel } from '@/shared/components/Panel';
import { colors, space, workoutColors } from '@/shared/theme/tokens';

import { StepCountdown } from './StepCountdown';
import { StepFooter } from './StepFooter';
import { WorkoutPosition } from './WorkoutPosition';

function CurrentStepPanel({ step, hasProfile }) {
  const { t } = useTranslation();
  const steps = useLiveRun((run) => run.guidance.steps);
  const stepIndex = useLiveRun((run) => run.guidance.stepIndex);
  const color = useLiveRun((run) => workoutColors[run.workoutType]);

  function getPositionLabel() {
    if (step.repeatCount > 1) {
      return t('run.guidance.repeat', { number: step.repeatIndex + 1, total: step.repeatCount });
    }
    return t('run.guidance.step', { number: stepIndex + 1, count: steps.length });
  }

  return (
    <Panel accent={color} style={styles.panel}>
      <View style={[styles.row, hasProfile && styles.headingAboveProfile]}>
        <View style={styles.texts}>
          <AppText variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {getPositionLabel()}
          </AppText>
          <AppText variant="cardTitle" role="heading" numberOfLines={1} adjustsFontSizeToFit>
            {t(`workout.steps.${step.kind}`)}
          </AppText>
        </View>
        <StepCountdown variant={hasProfile ? 'figureLarge' : 'figure'} />
      </View>
      {hasProfile && <WorkoutPosition steps={steps} stepIndex={stepIndex} color={color} />}
      <StepFooter step={step} />
    </Panel>
  );
}

/** The current and next step of a guided run. Renders nothing for a free run. */
export function GuidancePanel({ hasProfile }) {
  const { t } = useTranslation();
  const isGuided = useLiveRun((run) => run.guidance !== null);
  const step = useLiveRun((run) => run.guidance?.step);

  if (!isGuided) return null;
  if (step) return <CurrentStepPanel step={step} hasProfile={hasProfile} />;
  return (
    <IconRowPanel
      isHighlighted
      icon={Check}
      color={colors.positive}
      title={t('run.guidance.complete.title')}
      description={t('run.guidance.complete.description')}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: space.medium, paddingBottom: space.tiny },
  row: { flexDirection: 'row', alignItems: 'center' },
  headingAboveProfile: { marginBottom: space.stack },
  texts: { flex: 1 },
});
