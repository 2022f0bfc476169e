export function createFakeNotifications() {
  const shownRunStates = [];
  let visibleRunState = null;
  let isPermissionGranted = true;

  return {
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
