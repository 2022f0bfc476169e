export async function updateGoalStatus() {}
