export function createBackupService() {
  return {};
}
