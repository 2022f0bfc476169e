// Fakes of the adapters that only receive output. Each records what it received.

export function createFakeSpeech() {
  const spokenTexts = [];
  return {
    async speak(text) {
      spokenTexts.push(text);
    },
    spokenTexts,
  };
}

export function createFakeHaptics() {
  const playedEffects = [];
  return {
    playEffect(effectName) {
      playedEffects.push(effectName);
    },
    playedEffects,
  };
}

export function createFakeKeepAwake() {
  let isEnabled = false;
  return {
    async setEnabled(isNowEnabled) {
      isEnabled = isNowEnabled;
    },
    isEnabled: () => isEnabled,
  };
}

export function createFakeWidget() {
  let latestData = null;
  return {
    async update(widgetData) {
      latestData = widgetData;
    },
    getData: () => latestData,
  };
}

export function createFakeLogger() {
  const loggedErrors = [];
  return {
    logError(error) {
      loggedErrors.push(error);
    },
    loggedErrors,
  };
}
