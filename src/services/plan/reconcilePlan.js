export async function reconcilePlan() {}
