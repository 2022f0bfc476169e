import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLiveRun } from '@/features/run/hooks/useLiveRun';
import { AppText } from '@/shared/components/AppText';
import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { Panel } from '@/shared/components/Panel';
import { Touchable } from '@/shared/components/Touchable';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServices } from '@/shared/hooks/useServices';
import { colors, iconSizes, radii, space, touchSizes, workoutColors } from '@/shared/theme/tokens';
import { formatPace, formatSpeed } from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatWorkout';

import { StepCountdown } from './StepCountdown';
import { WorkoutPosition } from './WorkoutPosition';

const SKIP_HIT_SLOP = { top: touchSizes.running - touchSizes.minimum };

/** `caption`, then the step's speed on a treadmill or its pace outdoors. */
function StepTarget({ caption, step }) {
  const { units } = useProfile();
  const formatTarget = useLiveRun((run) => run.mode) === 'outdoor' ? formatPace : formatSpeed;
  return (
    <AppText variant="note">
      {`${caption} `}
      <AppText variant="noteStrong">
        {joinWithDots([formatTarget(step.speedKmh, units).text])}
      </AppText>
    </AppText>
  );
}

function StepFooter({ step }) {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const isOutdoor = useLiveRun((run) => run.mode === 'outdoor');
  const nextStep = useLiveRun((run) => run.guidance.nextStep);
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {isOutdoor && <StepTarget caption={t('run.guidance.target')} step={step} />}
        {nextStep ? (
          <StepTarget
            caption={t('run.guidance.next', {
              step: t(`workout.steps.${nextStep.kind}`).toLowerCase(),
            })}
            step={nextStep}
          />
        ) : (
          <AppText variant="note">{t('run.guidance.lastStep')}</AppText>
        )}
      </View>
      <Touchable
        aria-label={t('run.guidance.skipStep')}
        hitSlop={SKIP_HIT_SLOP}
        onPress={recorder.skipStep}
        style={styles.skipButton}
      >
        <AppText variant="noteStrong">{t('run.guidance.skip')}</AppText>
        <SkipForward color={colors.textPrimary} size={iconSizes.small} />
      </Touchable>
    </View>
  );
}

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
          <AppText variant="label" color={color}>
            {getPositionLabel()}
          </AppText>
          <AppText variant="cardTitle" role="heading">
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
  // Extends over the panel's padding, so that the target is wide and the label stays aligned.
  skipButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiny,
    minHeight: touchSizes.minimum,
    paddingLeft: space.small,
    paddingRight: space.card,
    marginRight: -space.card,
    borderRadius: radii.control,
  },
});
