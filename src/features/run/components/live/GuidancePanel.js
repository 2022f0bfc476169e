import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/shared/components/FittedText';
import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { Panel } from '@/shared/components/Panel';
import { colors, space, workoutColors } from '@/shared/theme/tokens';

import { LiveSpeedProfile } from './LiveSpeedProfile';
import { StepCountdown } from './StepCountdown';
import { StepFooter } from './StepFooter';
import { useLiveRun } from '../../hooks/useLiveRun';

function CurrentStepPanel({ step, isCompact }) {
  const { t } = useTranslation();
  const stepCount = useLiveRun((run) => run.guidance.steps.length);
  const stepIndex = useLiveRun((run) => run.guidance.stepIndex);
  const color = useLiveRun((run) => workoutColors[run.workoutType]);

  function getPositionLabel() {
    if (step.repeatCount > 1) {
      return t('run.guidance.repeat', { number: step.repeatIndex + 1, total: step.repeatCount });
    }
    return t('run.guidance.step', { number: stepIndex + 1, count: stepCount });
  }

  return (
    <Panel accent={color} style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <FittedText variant="label" color={color}>
            {getPositionLabel()}
          </FittedText>
          <FittedText variant="cardTitle" role="heading">
            {t(`workout.steps.${step.kind}`)}
          </FittedText>
        </View>
        <StepCountdown variant={isCompact ? 'figure' : 'figureLarge'} />
      </View>
      {!isCompact && <LiveSpeedProfile color={color} />}
      <StepFooter step={step} isCompact={isCompact} />
    </Panel>
  );
}

/** The current and next step of a guided run. Renders nothing for a free run. */
export function GuidancePanel({ isCompact }) {
  const { t } = useTranslation();
  const isGuided = useLiveRun((run) => run.guidance !== null);
  const step = useLiveRun((run) => run.guidance?.step);

  if (!isGuided) return null;
  if (step) return <CurrentStepPanel step={step} isCompact={isCompact} />;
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
  texts: { flex: 1 },
});
