import { formatStepLength } from '@/shared/utils/formatWorkout';

describe('formatStepLength', () => {
  it.each([
    [{ distanceM: 400 }, 'km', '400 m'],
    [{ distanceM: 400 }, 'mi', '0.25 mi'],
    [{ distanceM: 1000 }, 'km', '1 km'],
    [{ distanceM: 1200 }, 'mi', '0.75 mi'],
    [{ distanceM: 1500 }, 'km', '1.5 km'],
    [{ durationSec: 90 }, 'km', '90 s'],
    [{ durationSec: 150 }, 'km', '2.5 min'],
    [{ durationSec: 300 }, 'km', '5 min'],
  ])('formats %j in %s as %s', (step, units, expectedText) => {
    expect(formatStepLength(step, units)).toBe(expectedText);
  });
});
