import { toIsoTimestamp } from '@/domain/calendar';
import { replaceCurrentGoal } from '@/storage/goalRepository';
import {
  insertProfile,
  selectBaseline,
  selectProfile,
  updateProfile,
  upsertBaseline,
} from '@/storage/profileRepository';
import { upsertWeighIn } from '@/storage/weighInRepository';

import { recordWeighIn } from './goal/weighIns';
import { createFirstWeek } from './plan/createFirstWeek';
import { restartVolume } from './plan/rebuildWeek';

export function createProfileService({ platform, database, commitChange, getToday }) {
  /** Does nothing once a profile exists: a second tap can arrive before Home has opened. */
  function completeOnboarding({ units, body, fitness, goal }) {
    const createdAt = toIsoTimestamp(platform.clock.getTimeMs());
    const today = getToday();
    return commitChange(async (transaction) => {
      if (await selectProfile(transaction)) return;
      await insertProfile(transaction, { ...body, units, voiceCues: true, createdAt });
      await upsertWeighIn(transaction, { localDate: today, weightKg: body.weightKg });
      await upsertBaseline(transaction, { ...fitness, recordedAt: createdAt });
      await replaceCurrentGoal(transaction, {
        ...goal,
        startDate: today,
        startWeightKg: body.weightKg,
      });
      await createFirstWeek(transaction, today);
    });
  }

  function updatePreferences({ units, voiceCues, runDays }) {
    return commitChange((transaction) => updateProfile(transaction, { units, voiceCues, runDays }));
  }

  /** An undefined property is left unchanged. A weightKg is recorded as today's weigh-in. */
  function updateBody({ weightKg, heightCm, birthYear, sex }) {
    return commitChange(async (transaction) => {
      await updateProfile(transaction, { heightCm, birthYear, sex });
      if (weightKg !== undefined) {
        await recordWeighIn(transaction, { localDate: getToday(), weightKg });
      }
    });
  }

  function updateFitness({ fitness, restartsVolume }) {
    return commitChange(async (transaction) => {
      const recordedAt = toIsoTimestamp(platform.clock.getTimeMs());
      await upsertBaseline(transaction, { ...fitness, recordedAt });
      if (restartsVolume) await restartVolume(transaction, getToday());
    });
  }

  return {
    getProfile: () => database.read(selectProfile),
    getFitness: () => database.read(selectBaseline),
    completeOnboarding,
    updatePreferences,
    updateBody,
    updateFitness,
  };
}
