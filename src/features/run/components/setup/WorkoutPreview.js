import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isWorkStep, roundStepSpeeds } from '@/domain/workoutSteps';
import { Panel } from '@/shared/components/Panel';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { SpeedProfile } from '@/shared/components/workout/SpeedProfile';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors, space, workoutColors } from '@/shared/theme/tokens';
import { formatRepeats, formatStepLength } from '@/shared/utils/formatWorkout';

import { formatStepSpeed } from '../../utils/formatStepSpeed';

const SPEED_PROFILE_HEIGHT = 40;

/** The workout's main step and speed profile under the guidance switch. It greys out when off. */
export function WorkoutPreview({ setup: { workout, mode, isGuided, setIsGuided } }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const accent = isGuided ? workoutColors[workout.type] : undefined;
  const steps = roundStepSpeeds(workout.steps, units);
  const mainStep = steps.find(isWorkStep);
  const formatLength = mainStep.repeatCount > 1 ? formatRepeats : formatStepLength;

  return (
    <Panel accent={accent} style={styles.panel}>
      <SwitchRow
        title={t('run.setup.guidance')}
        description={t('run.setup.mainStep', {
          length: formatLength(mainStep, units),
          speed: formatStepSpeed(mainStep, { mode, units }).text,
        })}
        isOn={isGuided}
        onChange={setIsGuided}
      />
      <SpeedProfile
        steps={steps}
        color={accent ?? colors.inactive}
        height={SPEED_PROFILE_HEIGHT}
        style={styles.speedProfile}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0 },
  speedProfile: { marginHorizontal: space.card, marginBottom: space.card },
});
