import { addLocalDays, countDaysBetween } from '@/domain/calendar';
import { roundToDecimals } from '@/domain/math';
import { calculateDurationSec } from '@/domain/speed';

const RUNS_PER_WEIGH_IN = 4;

// Sine waves with unrelated periods vary the runs and give the same history every time.
function buildRunEntry(runIndex, localDate) {
  const distanceM = Math.round(
    8500 + 3000 * Math.sin(runIndex * 1.7) + 1500 * Math.sin(runIndex / 9),
  );
  const speedKmh = 10.2 + 0.6 * Math.sin(runIndex * 2.3) + 0.5 * Math.sin(runIndex / 40);
  return {
    startedAtMs: new Date(`${localDate}T06:10`).getTime(),
    distanceM,
    durationSec: Math.round(calculateDurationSec(distanceM, speedKmh)),
    inclinePct: 1,
  };
}

/** Adds runCount runs and regular weigh-ins, spread evenly from startDate to before endDate. */
export async function addRunHistory({ platform, services }, { startDate, endDate, runCount }) {
  const { weightKg } = await services.profile.getProfile();
  const daysPerRun = countDaysBetween(startDate, endDate) / runCount;

  for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
    const localDate = addLocalDays(startDate, Math.floor(runIndex * daysPerRun));
    platform.clock.setTimeMs(new Date(`${localDate}T12:00`).getTime());
    await services.history.addPastRun(buildRunEntry(runIndex, localDate));
    if (runIndex % RUNS_PER_WEIGH_IN === 0) {
      const changeKg = roundToDecimals(1.5 * Math.sin(runIndex / 60), 1);
      await services.goal.logWeight({ localDate, weightKg: weightKg + changeKg });
    }
  }
}
