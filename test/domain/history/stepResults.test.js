import { findSpeedChanges } from '@/domain/history/stepResults';

describe('findSpeedChanges', () => {
  it.each([
    ['tempo', 13, [{ kind: 'tempo', plannedSpeedKmh: 12, speedKmh: 13 }]],
    ['tempo', 12, []],
    ['bestEffort', 13, []],
  ])('for a %s step at 12 km/h that ended at %d returns %j', (kind, endSpeedKmh, expected) => {
    const speedChanges = findSpeedChanges({
      plannedSteps: [{ kind, speedKmh: 12 }],
      stepRows: [{ stepIndex: 0, startSec: 0, endSec: 600 }],
      segments: [
        { startSec: 0, endSec: 300, speedKmh: 11 },
        { startSec: 300, endSec: 600, speedKmh: endSpeedKmh },
      ],
    });

    expect(speedChanges).toEqual(expected);
  });
});
