/** Has no foreground service, as on iOS. */
export function createFakeNotifications() {
  let visibleRunState = null;
  let isPermissionGranted = true;

  return {
    hasForegroundService: false,
    updateIntervalSec: 5,
    requestPermission: async () => isPermissionGranted,
    async show(runState) {
      if (!isPermissionGranted) return;
      visibleRunState = runState;
    },
    async clear() {
      visibleRunState = null;
    },

    getVisible: () => visibleRunState,
    setPermission(isGranted) {
      isPermissionGranted = isGranted;
    },
  };
}
