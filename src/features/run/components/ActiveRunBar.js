export function ActiveRunBar() {
  return null;
}
