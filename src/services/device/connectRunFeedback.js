import { createDistanceCueListener } from './distanceCueListener';
import { createKeepAwakeListener } from './keepAwakeListener';
import { createNotificationListener } from './notificationListener';
import { createPreferenceCache } from './preferenceCache';
import { createStepCueListener } from './stepCueListener';

/**
 * Calls each `listener(run, preferences)` with every state of the live run; `run` is null when
 * there is none. The recorder awaits none of them, so a slow or failing one cannot affect the run.
 */
export function connectRunFeedback(context, { recorder }) {
  const { platform } = context;
  const getPreferences = createPreferenceCache(context);
  const listeners = [
    // Speech is queued in this order, and the speed to set is more urgent than the distance.
    createStepCueListener(platform),
    createDistanceCueListener(platform),
    createNotificationListener(platform),
    createKeepAwakeListener(platform),
  ];

  recorder.store.subscribe(async ({ run }) => {
    const preferences = await getPreferences();
    for (const listener of listeners) {
      listener(run, preferences).catch(platform.logger.logError);
    }
  });
}
