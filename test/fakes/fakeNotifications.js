/** Has no foreground service, as on iOS. */
export function createFakeNotifications() {
  const shownRunStates = [];
  let visibleRunState = null;
  let isPermissionGranted = true;

  return {
    hasForegroundService: false,
    updateIntervalSec: 5,
    requestPermission: async () => isPermissionGranted,
    async show(runState) {
      if (!isPermissionGranted) return;
      shownRunStates.push(runState);
      visibleRunState = runState;
    },
    async clear() {
      visibleRunState = null;
    },

    shownRunStates,
    getVisible: () => visibleRunState,
    setPermission(isGranted) {
      isPermissionGranted = isGranted;
    },
  };
}
