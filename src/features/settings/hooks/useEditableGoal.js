import { isGoalFinished } from '@/domain/goal/goalChange';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';

async function loadEditableGoal(services) {
  const { goal, goalProgress, today } = await services.goal.getOverview();
  if (isGoalFinished(goal, today) || goalProgress.state === 'weightReached') return null;
  return { ...goal, remainingLossKg: goalProgress.remainingLossKg };
}

/** Loads the storedGoal of GoalFields: null for a finished goal, which can only be replaced. */
export function useEditableGoal() {
  return useServiceQuery(['editableGoal'], loadEditableGoal);
}
