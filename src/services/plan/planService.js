export function createPlanService() {
  return { closeElapsedWeeks: async () => {} };
}
