export function EditBodyScreen() {
  return null;
}
