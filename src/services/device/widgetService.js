export function createWidgetService() {
  return {};
}
