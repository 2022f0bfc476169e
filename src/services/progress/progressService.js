export function createProgressService() {
  return {};
}
