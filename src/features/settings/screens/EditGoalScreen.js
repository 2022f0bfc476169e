export function EditGoalScreen() {
  return null;
}
