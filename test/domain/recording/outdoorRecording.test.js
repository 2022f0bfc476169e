import { toLiveRun } from '@/domain/recording/liveRun';
import { addFixes } from '@/domain/recording/outdoorRecording';
import {
  advanceRecording,
  getFinalTotals,
  getLiveTotals,
  pauseRecording,
  resumeRecording,
  startRecording,
} from '@/domain/recording/recording';
import { buildFix, generateTrack } from '@test/helpers/generateTrack';

const NEW_RUN = startRecording({ mode: 'outdoor', weightKg: 70, nowMs: 0 });

/** Returns one fix a second from startSec, at each of the distances north of the origin. */
function buildFixes(positionsM, startSec = 0) {
  return positionsM.map((northM, index) =>
    buildFix({ timestampMs: (startSec + index) * 1000, northM }),
  );
}

function recordFixes(fixes, recording = NEW_RUN) {
  return addFixes(recording, fixes, Math.max(...fixes.map((fix) => fix.timestampMs)));
}

function getPolylineIndexes(recording) {
  return recording.pendingRows.trackPoints.map((point) => point.polylineIndex);
}

describe('the GPS filter', () => {
  it.each([
    { description: 'counts steady movement', positionsM: [0, 4, 8, 12], distanceM: 12 },
    { description: 'ignores jitter under 3 m', positionsM: [0, 2, -1, 2.9, 0], distanceM: 0 },
    {
      description: 'counts slow movement once it reaches 3 m',
      positionsM: [0, 2, 4, 6],
      distanceM: 4,
    },
    { description: 'accepts 24.8 km/h', positionsM: [0, 6.9], distanceM: 6.9 },
    { description: 'drops 25.2 km/h', positionsM: [0, 7], distanceM: 0 },
    { description: 'drops a single jump', positionsM: [0, 4, 500, 12], distanceM: 12 },
    {
      description: 'drops four jumps that agree',
      positionsM: [0, 500, 504, 508, 512, 20],
      distanceM: 20,
    },
    {
      description: 'drops five jumps that disagree',
      positionsM: [0, 500, 900, 500, 900, 500, 24],
      distanceM: 24,
    },
    {
      description: 'continues from five jumps that agree, adding no distance',
      positionsM: [500, 0, 4, 8, 12, 16, 20],
      distanceM: 4,
    },
    {
      description: 'drops a jump after a long standstill',
      positionsM: [...Array(60).fill(0), 100, 0],
      distanceM: 0,
    },
  ])('$description', ({ positionsM, distanceM }) => {
    const recording = recordFixes(buildFixes(positionsM));

    expect(getLiveTotals(recording).distanceM).toBeCloseTo(distanceM);
  });

  it.each([
    { accuracyM: 30, distanceM: 5 },
    { accuracyM: 30.1, distanceM: 0 },
    { accuracyM: 0, distanceM: 0 },
    { accuracyM: -1, distanceM: 0 },
    { accuracyM: null, distanceM: 0 },
  ])('counts $distanceM m for a fix with accuracyM $accuracyM', ({ accuracyM, distanceM }) => {
    const fixes = [...buildFixes([0]), buildFix({ timestampMs: 1000, northM: 5, accuracyM })];

    expect(getLiveTotals(recordFixes(fixes)).distanceM).toBeCloseTo(distanceM);
  });

  it('sorts a batch by timestamp', () => {
    const recording = recordFixes(buildFixes([0, 4, 8]).reverse());

    expect(getLiveTotals(recording).distanceM).toBeCloseTo(8);
  });

  it('drops a batch that is delivered twice', () => {
    const fixes = buildFixes([0, 4, 8]);

    const recording = recordFixes(fixes, recordFixes(fixes));

    expect(recording.pendingRows.trackPoints).toHaveLength(3);
  });

  it('drops fixes stamped before the start', () => {
    const recording = recordFixes(buildFixes([0, 4, 8, 12], -2));

    expect(getLiveTotals(recording).distanceM).toBeCloseTo(4);
  });

  it('counts a signal gap as a straight line', () => {
    const recording = recordFixes([...buildFixes([0]), ...buildFixes([300], 100)]);

    expect(getLiveTotals(recording).distanceM).toBeCloseTo(300);
  });

  it('stores no point for a wrong first fix', () => {
    const recording = recordFixes(buildFixes([500, 0, 4, 8, 12, 16, 20]));

    expect(getPolylineIndexes(recording)).toEqual([1, 1]);
  });
});

describe('a pause from 1 s to 4 s, with every fix delivered after the resume', () => {
  const paused = pauseRecording(advanceRecording(NEW_RUN, 1000));
  const resumed = resumeRecording(advanceRecording(paused, 4000));
  const recording = recordFixes(buildFixes([0, 4, 8, 12, 16, 20]), resumed);

  it('adds no distance', () => {
    expect(getLiveTotals(recording).distanceM).toBeCloseTo(8);
  });

  it('breaks the route line', () => {
    expect(getPolylineIndexes(recording)).toEqual([0, 0, 1, 1]);
  });
});

describe('outdoor calories', () => {
  it('follow the running equation at grade 0, including the last partial window', () => {
    const recording = recordFixes(generateTrack({ startMs: 0, durationSec: 605, speedKmh: 12 }));

    expect(getFinalTotals(recording).kcal).toBeCloseTo(153.52);
  });

  it('follow the walking equation when only single fixes exceed 8 km/h', () => {
    const positionsM = Array.from({ length: 61 }, (_, index) => (Math.floor(index / 2) * 10) / 3);

    const recording = recordFixes(buildFixes(positionsM));

    expect(getFinalTotals(recording).kcal).toBeCloseTo(4.725);
  });
});

describe('the current speed', () => {
  const fastTrack = generateTrack({ startMs: 0, durationSec: 60, speedKmh: 18 });

  it('is the mean of the last 10 s', () => {
    const slowTrack = generateTrack({
      startMs: 60_000,
      durationSec: 10,
      speedKmh: 12,
      startNorthM: 300,
    });

    const recording = recordFixes([...fastTrack, ...slowTrack]);

    expect(toLiveRun(recording).speedKmh).toBeCloseTo(12);
  });

  it('is 0 while the signal is weak', () => {
    const recording = advanceRecording(recordFixes(fastTrack), 76_000);

    expect(toLiveRun(recording).speedKmh).toBe(0);
  });
});

describe('the signal state', () => {
  it.each([
    { positionsM: [], nowMs: 15_000, signal: 'searching' },
    { positionsM: [], nowMs: 16_000, signal: 'weak' },
    { positionsM: [0, 4], nowMs: 16_000, signal: 'good' },
    { positionsM: [0, 4], nowMs: 16_001, signal: 'weak' },
  ])('is $signal at $nowMs ms after fixes at $positionsM', ({ positionsM, nowMs, signal }) => {
    const recording = addFixes(NEW_RUN, buildFixes(positionsM), nowMs);

    expect(toLiveRun(recording).signal).toBe(signal);
  });
});
