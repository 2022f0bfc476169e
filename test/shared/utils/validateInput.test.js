import {
  createDurationRule,
  createInclineRule,
  createNumberRule,
  createSpeedRule,
  createWeightRule,
} from '@/shared/utils/validateInput';

describe('createSpeedRule', () => {
  it.each([
    ['25', 'km', true],
    ['25.1', 'km', 'Enter a speed from 1 to 25 km/h'],
    ['', 'km', 'Enter a speed from 1 to 25 km/h'],
    ['0,6', 'mi', 'Enter a speed from 0.7 to 15.5 mph'],
    ['fast', 'km', 'Use digits only, like 12 or 12.5'],
  ])('validates "%s" in %s as %s', (text, units, expectedResult) => {
    expect(createSpeedRule(units)(text)).toBe(expectedResult);
  });
});

describe('createInclineRule', () => {
  it.each([
    ['-3', true],
    ['15.5', 'Enter an incline from -3 to 15%'],
  ])('validates "%s" as %s', (text, expectedResult) => {
    expect(createInclineRule()(text)).toBe(expectedResult);
  });
});

describe('createWeightRule', () => {
  it.each([
    ['29.9', 'km', 'Enter a weight from 30 to 300 kg'],
    ['661.4', 'mi', true],
    ['662', 'mi', 'Enter a weight from 66.1 to 661.4 lb'],
  ])('validates "%s" in %s as %s', (text, units, expectedResult) => {
    expect(createWeightRule(units)(text)).toBe(expectedResult);
  });
});

describe('createNumberRule', () => {
  it('rejects a fraction when isInteger is set', () => {
    const validate = createNumberRule({ min: 0, max: 7, isInteger: true });

    expect(validate('2.5')).toBe('Use whole numbers');
  });
});

describe('createDurationRule', () => {
  it('accepts blank inputs when isOptional is set', () => {
    const validate = createDurationRule({ min: 780, max: 3600, isOptional: true });

    expect(validate({ minutes: '', seconds: '' })).toBe(true);
  });
});
