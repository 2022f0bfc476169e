export function EditFitnessScreen() {
  return null;
}
