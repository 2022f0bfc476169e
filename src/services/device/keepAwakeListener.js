/** Keeps the screen on while a treadmill run is counting. */
export function createKeepAwakeListener({ keepAwake }) {
  let wasEnabled = false;

  return async function updateKeepAwake(run) {
    const isEnabled = run?.mode === 'treadmill' && run.state === 'active';
    if (isEnabled === wasEnabled) return;
    wasEnabled = isEnabled;
    await keepAwake.setEnabled(isEnabled);
  };
}
