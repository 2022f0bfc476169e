import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';

import { isWorkoutOpen } from '@/domain/plan/workoutState';
import { i18n } from '@/shared/i18n/i18n';
import { colors } from '@/shared/theme/tokens';

const TAG_APPEARANCES = {
  done: { icon: Check, color: colors.positive },
  missed: { color: colors.textSecondary },
  inProgress: { icon: Play, color: colors.textPrimary },
};

/** Returns the props of the Tag that marks `workout`, or null while it is only planned. */
export function getStatusTag(workout) {
  if (isWorkoutOpen(workout)) return null;
  const status = workout.isInProgress ? 'inProgress' : workout.state;
  return { ...TAG_APPEARANCES[status], label: i18n.t(`plan.statuses.${status}`) };
}
