import { selectProfile } from '@/storage/profileRepository';

/**
 * Returns a function that resolves to `{ units, voiceCues }` and never rejects. It reads the
 * database once after each change, and not on each tick. Its promises resolve in call order.
 */
export function createPreferenceCache({ database, platform, subscribeToChanges }) {
  // Kept when there is no profile or a read fails.
  let preferences = { units: 'km', voiceCues: false };
  let cachedPromise = null;

  function invalidateCache() {
    cachedPromise = null;
  }

  async function loadPreferences() {
    try {
      preferences = (await database.read(selectProfile)) ?? preferences;
    } catch (error) {
      platform.logger.logError(error);
      invalidateCache();
    }
    return preferences;
  }

  subscribeToChanges(invalidateCache);

  return function getPreferences() {
    cachedPromise ??= loadPreferences();
    return cachedPromise;
  };
}
