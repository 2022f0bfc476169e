import { StyleSheet } from 'react-native';

import { SpeedProfile } from '@/shared/components/workout/SpeedProfile';
import { space } from '@/shared/theme/tokens';

import { useLiveRun } from '../../hooks/useLiveRun';

const SPEED_PROFILE_HEIGHT = 40;

// Rounded down to a hundredth of the step, so that most ticks do not redraw the columns.
function selectPosition({ guidance }) {
  return guidance.stepIndex + Math.floor(guidance.stepProgress * 100) / 100;
}

export function LiveSpeedProfile({ color }) {
  const steps = useLiveRun((run) => run.guidance.steps);
  const position = useLiveRun(selectPosition);
  return (
    <SpeedProfile
      steps={steps}
      color={color}
      height={SPEED_PROFILE_HEIGHT}
      position={position}
      style={styles.speedProfile}
    />
  );
}

const styles = StyleSheet.create({
  speedProfile: { marginTop: space.small, marginBottom: space.tiny },
});
