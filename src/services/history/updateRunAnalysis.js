export async function updateRunAnalysis() {}
