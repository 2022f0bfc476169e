import fc from 'fast-check';

import { addLocalDays } from '@/domain/calendar';
import {
  createTargetLossRule,
  validateCustomTime,
  validateTargetDate,
} from '@/shared/profileForms/goal/goalRules';
import { parseWeightKg } from '@/shared/profileForms/weightText';

const TODAY = '2027-03-15';
const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 };

const unitsArbitrary = fc.constantFrom('km', 'mi');

describe('createTargetLossRule', () => {
  const body = { weightKg: 70, heightCm: 175 };

  it.each([
    ['0.5', 'km', true],
    ['13,3', 'km', true],
    ['1', 'mi', true],
    ['', 'km', 'Enter 0.5 kg or more'],
    ['0.9', 'mi', 'Enter 1 lb or more'],
    ['four', 'km', 'Use digits only, like 12 or 12.5'],
    ['13.4', 'km', 'That would take you below a healthy weight (BMI 18.5). Enter up to 13.3 kg'],
    ['30', 'mi', 'That would take you below a healthy weight (BMI 18.5). Enter up to 29.4 lb'],
  ])('maps "%s" in %s to %p', (text, units, expected) => {
    expect(createTargetLossRule(body, units)(text)).toBe(expected);
  });

  it('refuses every loss for a body that is already at the minimum BMI', () => {
    const validateLoss = createTargetLossRule({ weightKg: 57, heightCm: 175 }, 'km');

    expect(validateLoss('0.5')).toBe(
      'Losing weight would leave you below a healthy weight (BMI 18.5). Choose a race instead',
    );
  });
});

describe('validateTargetDate', () => {
  it.each([
    { targetDate: '2027-03-29', lossKg: undefined },
    { targetDate: '2027-03-29', lossKg: 2 },
    { targetDate: '2027-04-12', lossKg: 4 },
  ])('accepts $targetDate for lossKg $lossKg', (goal) => {
    expect(validateTargetDate({ ...goal, today: TODAY, units: 'km' })).toBe(true);
  });

  it('refuses a date 13 days ahead', () => {
    const message = validateTargetDate({ targetDate: '2027-03-28', today: TODAY, units: 'km' });

    expect(message).toBe('A goal needs at least 14 days. Choose 29 March or later');
  });

  it.each([
    [
      'km',
      "That's more than 1 kg a week. The most you can safely lose by then is 3.8 kg. Choose 12 April or later",
    ],
    [
      'mi',
      "That's more than 2.2 lb a week. The most you can safely lose by then is 8.5 lb. Choose 12 April or later",
    ],
  ])('refuses 4 kg in 27 days with a message in %s', (units, expected) => {
    const goal = { targetDate: '2027-04-11', lossKg: 4 };

    expect(validateTargetDate({ ...goal, today: TODAY, units })).toBe(expected);
  });

  it('accepts the largest loss that its own message names', () => {
    const dayCountArbitrary = fc.integer({ min: 14, max: 730 });

    const property = fc.property(dayCountArbitrary, unitsArbitrary, (dayCount, units) => {
      const goal = { targetDate: addLocalDays(TODAY, dayCount), today: TODAY, units };
      const [, maxText] = validateTargetDate({ ...goal, lossKg: 200 }).match(/then is ([\d.]+)/);
      expect(validateTargetDate({ ...goal, lossKg: parseWeightKg(maxText, units) })).toBe(true);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('validateCustomTime', () => {
  it.each([
    [21097, '1', '00', true],
    [21097, '', '110', true],
    [21097, '0', '59', 'Enter a time from 1 to 4 hours'],
    [21097, '4', '01', 'Enter a time from 1 to 4 hours'],
    [42195, '8', '00', true],
    [42195, '1', '59', 'Enter a time from 2 to 8 hours'],
  ])('for %d m maps "%s" h "%s" min to %p', (raceDistanceM, hours, minutes, expected) => {
    expect(validateCustomTime({ hours, minutes }, { raceDistanceM })).toBe(expected);
  });
});
