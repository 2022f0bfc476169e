import { Mutex } from 'async-mutex';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'treadmill-run';

const mutex = new Mutex();

async function updateKeepAwakeTag(isEnabled) {
  // Released first, because Android ignores an activation while a destroyed activity's tag is held.
  await deactivateKeepAwake(KEEP_AWAKE_TAG);
  if (isEnabled) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
}

export const keepAwake = {
  setEnabled: (isEnabled) => mutex.runExclusive(() => updateKeepAwakeTag(isEnabled)),
};
