import {
  formatCalories,
  formatDuration,
  formatEstimatedDuration,
  formatIncline,
  formatPace,
  formatRunDistance,
  formatWeight,
} from '@/shared/utils/formatQuantity';

describe('formatRunDistance', () => {
  it.each([
    [4997, 'km', '4.99 km'],
    [4999.4, 'km', '4.99 km'],
    [4999.6, 'km', '5.00 km'],
    [1609.344, 'mi', '1.00 mi'],
    [1608, 'mi', '0.99 mi'],
    [0, 'km', '0.00 km'],
  ])('formats %d m in %s as %s', (distanceM, units, expectedText) => {
    expect(formatRunDistance(distanceM, units).text).toBe(expectedText);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [299.6, '5:00'],
    [3599.6, '1:00:00'],
    [6900, '1:55:00'],
  ])('formats %d s as %s', (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText);
  });
});

describe('formatEstimatedDuration', () => {
  it.each([
    [2200, '37 min'],
    [3590, '60 min'],
    [7500, '125 min'],
  ])('formats %d s as %s', (durationSec, expectedText) => {
    expect(formatEstimatedDuration(durationSec).text).toBe(expectedText);
  });
});

describe('formatPace', () => {
  it.each([
    [10, 'km', '6:00 /km'],
    [9.656064, 'mi', '10:00 /mi'],
    [1, 'km', '1:00:00 /km'],
    [0, 'km', '-:-- /km'],
  ])('formats %d km/h in %s as %s', (speedKmh, units, expectedText) => {
    expect(formatPace(speedKmh, units).text).toBe(expectedText);
  });
});

describe('formatIncline', () => {
  it.each([
    [1, '1%'],
    [-2.5, '-2.5%'],
  ])('formats %d as %s', (inclinePct, expectedText) => {
    expect(formatIncline(inclinePct).text).toBe(expectedText);
  });
});

describe('formatCalories', () => {
  it('groups thousands', () => {
    expect(formatCalories(30799.6).text).toBe('30,800 kcal');
  });
});

describe('formatWeight', () => {
  it('shows pounds when units is mi', () => {
    expect(formatWeight(300, 'mi').text).toBe('661.4 lb');
  });
});
