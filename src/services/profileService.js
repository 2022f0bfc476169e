import { replaceCurrentGoal } from '@/storage/goalRepository';
import {
  insertProfile,
  selectBaseline,
  selectProfile,
  updateProfile,
  upsertBaseline,
} from '@/storage/profileRepository';
import { upsertWeighIn } from '@/storage/weighInRepository';

import { createFirstWeek } from './plan/createFirstWeek';

export function createProfileService({ platform, database, commitChange, getToday }) {
  function completeOnboarding({ units, body, fitness, goal }) {
    const createdAt = new Date(platform.clock.getTimeMs()).toISOString();
    const today = getToday();
    return commitChange(async (transaction) => {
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

  return {
    getProfile: () => database.read(selectProfile),
    getFitness: () => database.read(selectBaseline),
    completeOnboarding,
    updatePreferences,
  };
}
