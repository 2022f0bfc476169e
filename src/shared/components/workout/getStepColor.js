import { isWorkStep } from '@/domain/workoutSteps';
import { applyOpacity, opacities } from '@/shared/theme/tokens';

export function getStepColor(step, workoutColor) {
  return isWorkStep(step) ? workoutColor : applyOpacity(workoutColor, opacities.muted);
}
