import {
  advanceRecording,
  getRowsToSave,
  getLiveTotals,
  startRecording,
} from '@/domain/recording/recording';
import { changeTreadmillSettings } from '@/domain/recording/treadmillRecording';

function startFreeRun(settings = { speedKmh: 10, inclinePct: 0 }) {
  return startRecording({ mode: 'treadmill', weightKg: 70, settings, nowMs: 0 });
}

/** Runs for 120 s from 10 km/h and 0%, applying each `{ atMs, speedKmh, inclinePct }`. */
function recordChanges(changes) {
  const changed = changes.reduce(
    (recording, change) =>
      changeTreadmillSettings(advanceRecording(recording, change.atMs), change),
    startFreeRun(),
  );
  return advanceRecording(changed, 120_000);
}

function formatSegments(recording) {
  return getRowsToSave(recording).segments.map(
    ({ startSec, endSec, speedKmh, inclinePct }) =>
      `${startSec}-${endSec} s ${speedKmh} km/h ${inclinePct}%`,
  );
}

describe('treadmill totals', () => {
  it.each([
    { speedKmh: 10, inclinePct: 0, durationSec: 360, distanceM: 1000, kcal: 77.35 },
    { speedKmh: 8, inclinePct: 5, durationSec: 1800, distanceM: 4000, kcal: 379.75 },
    { speedKmh: 6, inclinePct: 0, durationSec: 600, distanceM: 1000, kcal: 47.25 },
  ])(
    'are $distanceM m and $kcal kcal after $durationSec s at $speedKmh km/h',
    ({ durationSec, distanceM, kcal, ...settings }) => {
      const recording = advanceRecording(startFreeRun(settings), durationSec * 1000);

      expect(getLiveTotals(recording)).toEqual({
        durationSec,
        distanceM,
        kcal: expect.closeTo(kcal),
      });
    },
  );

  it('are the sum of the segments', () => {
    const recording = recordChanges([{ atMs: 90_000, speedKmh: 12 }]);

    expect(getLiveTotals(recording).distanceM).toBe(350);
  });
});

describe('changeTreadmillSettings', () => {
  it.each([
    {
      description: 'starts a segment on a whole second',
      changes: [{ atMs: 60_700, speedKmh: 12 }],
      expected: ['0-60 s 10 km/h 0%', '60-120 s 12 km/h 0%'],
    },
    {
      description: 'merges a speed change and an incline change 3 s apart',
      changes: [
        { atMs: 60_000, speedKmh: 12 },
        { atMs: 63_000, inclinePct: 2 },
      ],
      expected: ['0-60 s 10 km/h 0%', '60-120 s 12 km/h 2%'],
    },
    {
      description: 'measures the 3 s from the previous change',
      changes: [
        { atMs: 60_000, speedKmh: 11 },
        { atMs: 63_000, speedKmh: 12 },
        { atMs: 66_000, speedKmh: 13 },
      ],
      expected: ['0-60 s 10 km/h 0%', '60-120 s 13 km/h 0%'],
    },
    {
      description: 'separates changes 4 s apart',
      changes: [
        { atMs: 60_000, speedKmh: 11 },
        { atMs: 64_000, speedKmh: 12 },
      ],
      expected: ['0-60 s 10 km/h 0%', '60-64 s 11 km/h 0%', '64-120 s 12 km/h 0%'],
    },
    {
      description: 'merges a change into a start 2 s earlier',
      changes: [{ atMs: 2000, speedKmh: 9 }],
      expected: ['0-120 s 9 km/h 0%'],
    },
    {
      description: 'ignores the current speed',
      changes: [{ atMs: 60_000, speedKmh: 10 }],
      expected: ['0-120 s 10 km/h 0%'],
    },
  ])('$description', ({ changes, expected }) => {
    const recording = recordChanges(changes);

    expect(formatSegments(recording)).toEqual(expected);
  });

  it.each([
    [{ speedKmh: 25.1 }, 'speedKmh must be between 1 and 25, received 25.1'],
    [{ speedKmh: NaN }, 'speedKmh must be between 1 and 25, received NaN'],
    [{ inclinePct: -3.5 }, 'inclinePct must be between -3 and 15, received -3.5'],
  ])('throws for %o', (changes, message) => {
    expect(() => changeTreadmillSettings(startFreeRun(), changes)).toThrow(message);
  });
});
