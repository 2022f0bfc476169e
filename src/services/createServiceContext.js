import mitt from 'mitt';

import { toLocalDate } from '@/domain/calendar';
import { createDatabase } from '@/storage/database';

/** Builds the dependencies that every service receives. */
export function createServiceContext(platform) {
  const database = createDatabase(platform.database.openConnection);
  const emitter = mitt();

  function subscribe(eventName, listener) {
    emitter.on(eventName, listener);
    return () => emitter.off(eventName, listener);
  }

  /** Makes the screens and the widget reload their data. */
  function announceChange() {
    emitter.emit('change');
  }

  /** Runs `work` in one transaction and announces the change once it has committed. */
  async function commitChange(work) {
    const result = await database.write(work);
    announceChange();
    return result;
  }

  return {
    platform,
    database,
    commitChange,
    announceChange,
    subscribeToChanges: (listener) => subscribe('change', listener),
    showToast: (message) => emitter.emit('toast', message),
    subscribeToToasts: (listener) => subscribe('toast', listener),
    getToday: () => toLocalDate(platform.clock.getTimeMs()),
  };
}
