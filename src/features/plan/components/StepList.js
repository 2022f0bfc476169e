import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';

import { groupSteps } from '@/domain/plan/steps/groupSteps';
import { AppText } from '@/shared/components/AppText';
import { Panel } from '@/shared/components/Panel';
import { useProfile } from '@/shared/hooks/useProfile';
import { iconSizes, radii, space } from '@/shared/theme/tokens';
import { formatRepeats } from '@/shared/utils/formatWorkout';

import { StepRow } from './StepRow';

function StepGroup({ steps, color }) {
  const { units } = useProfile();
  const isRepeated = steps[0].repeatCount !== undefined;

  return (
    <Panel accent={isRepeated ? color : undefined} style={styles.group}>
      {isRepeated && (
        <View style={styles.heading}>
          <Repeat color={color} size={iconSizes.small} />
          <AppText variant="label" role="heading" color={color}>
            {formatRepeats(steps[0], units)}
          </AppText>
        </View>
      )}
      {steps.map((step) => (
        <StepRow key={step.kind} step={step} color={color} />
      ))}
    </Panel>
  );
}

/** Lists a workout's steps, with each repeated block shown once. */
export function StepList({ steps, color }) {
  return groupSteps(steps).map((group, groupIndex) => (
    <StepGroup key={groupIndex} steps={group} color={color} />
  ));
}

const styles = StyleSheet.create({
  group: { gap: space.medium, paddingVertical: space.medium, borderRadius: radii.row },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.small },
});
