export function createFakeLocation() {
  let access = { status: 'granted', backgroundStatus: 'granted' };
  let fixHandler = null;
  let isUpdating = false;
  let settingsOpenCount = 0;

  return {
    getAccess: async () => access,
    requestAccess: async () => access,
    requestBackgroundAccess: async () => access,
    async openSettings() {
      settingsOpenCount += 1;
    },
    async startUpdates() {
      isUpdating = true;
    },
    async stopUpdates() {
      isUpdating = false;
    },

    isUpdating: () => isUpdating,
    getSettingsOpenCount: () => settingsOpenCount,
    setAccess(changes) {
      access = { ...access, ...changes };
    },
    /** The counterpart of registering the location task in the phone's entry point. */
    setFixHandler(handler) {
      fixHandler = handler;
    },
    /** Delivers `{ timestampMs, lat, lon, accuracyM }` fixes, if updates are started. */
    async deliverFixes(fixes) {
      if (isUpdating) await fixHandler?.(fixes);
    },
  };
}
