export function AddRunScreen() {
  return null;
}
