import { MS_PER_SECOND } from '@/domain/units';
import { killProcess, startProcess } from '@test/fakes/fakePlatform';

/** Builds window.previewControls, which the control panel and the scripts share. */
export function createPreviewControls({
  platform,
  gpsSimulator,
  runOutsideRealTime,
  processStore,
}) {
  const { appState, clock, database, location, notifications, speech, widget } = platform;

  async function restartApp({ downtimeSec = 0 } = {}) {
    killProcess(platform);
    await clock.advance(downtimeSec * MS_PER_SECOND);
    await appState.setActive(true);
    processStore.setState(({ processId }) => ({
      processId: processId + 1,
      services: startProcess(platform),
    }));
  }

  async function replayFixes(fixes) {
    const startMs = clock.getTimeMs();
    for (const { offsetMs, ...position } of fixes) {
      const timestampMs = startMs + offsetMs;
      await clock.advance(Math.max(0, timestampMs - clock.getTimeMs()));
      await location.deliverFixes([{ ...position, timestampMs }]);
    }
  }

  function setPermission(permissionName, isGranted) {
    const status = isGranted ? 'granted' : 'denied';
    if (permissionName === 'location') location.setAccess({ status });
    else if (permissionName === 'backgroundLocation')
      location.setAccess({ backgroundStatus: status });
    else if (permissionName === 'notifications') notifications.setPermission(isGranted);
    else throw new RangeError(`unknown permissionName: ${permissionName}`);
  }

  return {
    advanceClock: (durationSec) =>
      runOutsideRealTime(() => gpsSimulator.advanceClock(durationSec * MS_PER_SECOND)),
    restartApp: (options) => runOutsideRealTime(() => restartApp(options)),
    replayFixes: (fixes) => runOutsideRealTime(() => replayFixes(fixes)),
    setAppState: (stateName) =>
      runOutsideRealTime(() => appState.setActive(stateName === 'active')),
    setPermission,
    setLocationAccess: location.setAccess,
    setWriteFailure: database.setWriteFailure,
    setBreakpoint: database.setBreakpoint,
    setGpsSimulation: gpsSimulator.setEnabled,
    getSpokenCues: () => speech.spokenTexts,
    getNotification: notifications.getVisible,
    getWidgetData: widget.getData,
    queryDatabase: database.queryRows,
  };
}
