export async function createFirstWeek() {}
