import fc from 'fast-check';

import { getLiveRun } from '@test/helpers/recordRun';
import { createRunSimulation } from '@test/helpers/runSimulation';

const PROPERTY_OPTIONS = { seed: 20270321, numRuns: 40 };

function buildAction(name, weight, parameters) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), ...parameters }) };
}

const actionSequences = fc.array(
  fc.oneof(
    buildAction('startRun', 5, {
      mode: fc.constantFrom('treadmill', 'outdoor'),
      isGuided: fc.boolean(),
    }),
    buildAction('passTime', 6, { durationSec: fc.integer({ min: 1, max: 90 }) }),
    buildAction('passTimeInBackground', 2, { durationSec: fc.integer({ min: 1, max: 200 }) }),
    buildAction('changeSpeed', 3, { speedKmh: fc.integer({ min: 1, max: 25 }) }),
    buildAction('skipStep', 1),
    buildAction('pauseRun', 2),
    buildAction('resumeRun', 3),
    buildAction('killAndRelaunch', 2, { downtimeSec: fc.constantFrom(60, 3600, 30_000) }),
    buildAction('setWriteFailure', 2, { isFailing: fc.constantFrom(false, false, true) }),
    buildAction('moveClockBack', 1, { durationSec: fc.constantFrom(5, 3600) }),
    buildAction('finishRun', 2),
  ),
  { minLength: 20, maxLength: 40 },
);

/** Calls checkInvariant after each action of each generated sequence. */
function assertInvariant(checkInvariant) {
  const property = fc.asyncProperty(actionSequences, async (actions) => {
    const simulation = await createRunSimulation();
    const { queryRows } = simulation.app.platform.database;
    for (const action of actions) {
      await simulation.performAction(action);
      const [savedRun] = queryRows('SELECT * FROM Run WHERE id = ?', [simulation.runId]);
      checkInvariant({ ...simulation, queryRows, savedRun, liveRun: getLiveRun(simulation.app) });
    }
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

describe('any sequence of recorder actions', () => {
  it('counts all active time and no paused time', () =>
    assertInvariant(({ liveRun, savedRun, expectedSec }) => {
      const run = liveRun ?? savedRun;
      if (run) expect(run.durationSec).toBe(expectedSec);
    }));

  it('leaves under 10 s unsaved while writes succeed', () =>
    assertInvariant(({ savedRun, expectedSec, didWritesFail }) => {
      if (savedRun && !didWritesFail) expect(expectedSec - savedRun.durationSec).toBeLessThan(10);
    }));

  it('stores no unfinished run other than the live one', () =>
    assertInvariant(({ queryRows, liveRun }) => {
      const unfinishedRuns = queryRows("SELECT id FROM Run WHERE state != 'finished'");

      expect(unfinishedRuns).toEqual(liveRun ? [{ id: liveRun.id }] : []);
    }));

  it("keeps a run's distance equal to that of its segments or its track", () =>
    assertInvariant(({ queryRows }) => {
      const mismatchedRuns = queryRows(`
        SELECT id FROM Run WHERE 0.001 < ABS(distanceM - COALESCE(
          (SELECT SUM((endSec - startSec) * speedKmh / 3.6) FROM RunSegment WHERE runId = Run.id),
          (SELECT MAX(distanceM) FROM TrackPoint WHERE runId = Run.id),
          0))`);

      expect(mismatchedRuns).toEqual([]);
    }));

  it("keeps a week's total equal to the sum of its finished runs", () =>
    assertInvariant(({ queryRows }) => {
      const mismatchedWeeks = queryRows(`
        SELECT weekStart FROM PlanWeek WHERE actualDistanceM != (
          SELECT ROUND(TOTAL(distanceM)) FROM Run
          WHERE Run.state = 'finished' AND localDate BETWEEN weekStart AND date(weekStart, '+6 days'))`);

      expect(mismatchedWeeks).toEqual([]);
    }));
});
