import { get, set } from 'idb-keyval';

const DATABASE_KEY = 'treadline.database';
const CLOCK_OFFSET_KEY = 'treadline.clockOffsetMs';

export async function loadStoredPhone() {
  return {
    databaseBytes: await get(DATABASE_KEY),
    clockOffsetMs: Number(localStorage.getItem(CLOCK_OFFSET_KEY)),
  };
}

/**
 * Keeps the database and the clock's offset in the browser, so that they survive a reload. Returns
 * the function to call when the database changes.
 */
export function persistPhone({ clock, database }) {
  let saveTimeoutId;

  function saveClockOffset() {
    localStorage.setItem(CLOCK_OFFSET_KEY, clock.getTimeMs() - Date.now());
  }

  function scheduleSave() {
    clearTimeout(saveTimeoutId);
    saveTimeoutId = setTimeout(() => {
      if (database.isInTransaction()) scheduleSave();
      else set(DATABASE_KEY, database.exportFile());
    });
  }

  saveClockOffset();
  window.addEventListener('pagehide', saveClockOffset);
  return scheduleSave;
}
