export function createGoalService() {
  return {};
}
