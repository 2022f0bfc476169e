export async function claimWorkout() {
  return null;
}
