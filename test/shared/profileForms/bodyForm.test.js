import { createBirthYearRule, createHeightRule } from '@/shared/profileForms/body/bodyRules';
import {
  convertBodyValues,
  createBlankBodyValues,
  findBodyChanges,
  toBodyValues,
} from '@/shared/profileForms/body/bodyValues';

const BODY = { weightKg: 70, heightCm: 175, birthYear: 1990, sex: 'f' };

describe('createHeightRule', () => {
  it.each([
    ['91', true],
    ['175,5', true],
    ['244', true],
    ['1.75', 'Enter a height from 91 cm to 244 cm'],
    ['245', 'Enter a height from 91 cm to 244 cm'],
  ])('maps "%s" cm to %p', (text, expected) => {
    expect(createHeightRule('km')(text)).toBe(expected);
  });

  it.each([
    ['3', '0', true],
    ['8', '', true],
    ['', '69', true],
    ['8', '1', 'Enter a height from 3 ft to 8 ft'],
    ['', '', 'Enter a height from 3 ft to 8 ft'],
    ['5', '12', 'Inches go up to 11'],
    ['5.9', '', 'Use whole numbers'],
  ])('maps "%s" ft "%s" in to %p', (feet, inches, expected) => {
    expect(createHeightRule('mi')({ feet, inches })).toBe(expected);
  });
});

describe('createBirthYearRule', () => {
  it.each([
    ['1917', true],
    ['2014', true],
    ['2015', 'Enter a year from 1917 to 2014'],
    ['90', 'Enter a year from 1917 to 2014'],
    ['1990.5', 'Use whole numbers'],
  ])('maps "%s" to %p in 2027', (text, expected) => {
    expect(createBirthYearRule('2027-03-15')(text)).toBe(expected);
  });
});

describe('toBodyValues', () => {
  it.each([
    [91, { feet: '3', inches: '0' }],
    [182, { feet: '6', inches: '0' }],
    [244, { feet: '8', inches: '0' }],
  ])('shows %d cm as %j in miles', (heightCm, expected) => {
    expect(toBodyValues({ ...BODY, heightCm }, 'mi').height).toEqual(expected);
  });
});

describe('convertBodyValues', () => {
  it('converts pounds, feet and inches to kilograms and centimetres', () => {
    const values = { weight: '180', height: { feet: '5', inches: '9' } };

    const converted = convertBodyValues(values, { fromUnits: 'mi', toUnits: 'km' });

    expect(converted).toEqual({ weight: '81.6', height: '175.3' });
  });

  it('leaves blank inputs blank', () => {
    const values = createBlankBodyValues('km');

    const converted = convertBodyValues(values, { fromUnits: 'km', toUnits: 'mi' });

    expect(converted).toMatchObject({ weight: '', height: { feet: '', inches: '' } });
  });
});

describe('findBodyChanges', () => {
  it.each([
    { edits: {}, expected: {} },
    { edits: { weight: '154,30' }, expected: {} },
    { edits: { height: { feet: '6', inches: '' } }, expected: { heightCm: 182.88 } },
    { edits: { sex: 'x' }, expected: { sex: 'x' } },
  ])('returns $expected for $edits in miles', ({ edits, expected }) => {
    const values = { ...toBodyValues(BODY, 'mi'), ...edits };

    expect(findBodyChanges(BODY, values, 'mi')).toEqual(expected);
  });
});
