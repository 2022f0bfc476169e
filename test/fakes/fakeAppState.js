/** As on Android, the clock's timers do not fire while the app is in the background. */
export function createFakeAppState(clock) {
  const listeners = new Set();
  let isActive = true;

  return {
    isActive: () => isActive,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    clearListeners: () => listeners.clear(),
    async setActive(isNowActive) {
      if (isNowActive === isActive) return;
      isActive = isNowActive;
      clock.setTimersSuspended(!isActive);
      await Promise.all([...listeners].map((listener) => listener(isActive)));
    },
  };
}
