export function createHistoryService() {
  return {};
}
