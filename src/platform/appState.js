import { AppState } from 'react-native';

// iOS reports 'inactive' under a system dialog or Control Centre, where the app keeps running.
function isActiveStatus(status) {
  return status !== 'background';
}

function isActive() {
  return isActiveStatus(AppState.currentState);
}

function subscribe(listener) {
  let wasActive = isActive();
  const subscription = AppState.addEventListener('change', (status) => {
    const isNowActive = isActiveStatus(status);
    if (isNowActive === wasActive) return;
    wasActive = isNowActive;
    listener(isNowActive);
  });
  return () => subscription.remove();
}

export const appState = { isActive, subscribe };
