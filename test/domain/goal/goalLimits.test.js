import {
  getEarliestTargetDate,
  getMaxHealthyLossKg,
  getMaxLossByDateKg,
} from '@/domain/goal/goalLimits';

const TODAY = '2027-03-15';

describe('getEarliestTargetDate', () => {
  it.each([
    { lossKg: undefined, expected: '2027-03-29' },
    { lossKg: 0.5, expected: '2027-03-29' },
    { lossKg: 4, expected: '2027-04-12' },
    { lossKg: 4.000000001, expected: '2027-04-12' },
    { lossKg: 4.1, expected: '2027-04-13' },
  ])('returns $expected for lossKg $lossKg', ({ lossKg, expected }) => {
    expect(getEarliestTargetDate(TODAY, lossKg)).toBe(expected);
  });
});

describe('getMaxLossByDateKg', () => {
  it.each([
    { targetDate: '2027-03-29', expected: 2 },
    { targetDate: '2027-05-24', expected: 10 },
  ])('returns $expected for targetDate $targetDate', ({ targetDate, expected }) => {
    expect(getMaxLossByDateKg(TODAY, targetDate)).toBe(expected);
  });
});

describe('getMaxHealthyLossKg', () => {
  it.each([
    { weightKg: 70, heightCm: 175, expected: 13.344 },
    { weightKg: 80, heightCm: 200, expected: 6 },
    { weightKg: 50, heightCm: 175, expected: 0 },
  ])('returns $expected for $weightKg kg at $heightCm cm', ({ expected, ...body }) => {
    expect(getMaxHealthyLossKg(body)).toBe(expected);
  });
});
