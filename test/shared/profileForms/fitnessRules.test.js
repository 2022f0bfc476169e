import {
  createLongestRunRule,
  createRecent5kRule,
} from '@/shared/profileForms/fitness/fitnessRules';

describe('createLongestRunRule', () => {
  it.each([
    ['0', true],
    ['120', true],
    ['121', 'Enter a time from 0 to 120 minutes'],
    ['', 'Enter a time from 0 to 120 minutes'],
    ['2.5', 'Use whole numbers'],
  ])('maps "%s" to %p', (text, expected) => {
    expect(createLongestRunRule()(text)).toBe(expected);
  });
});

describe('createRecent5kRule', () => {
  it.each([
    ['', '', true],
    ['13', '', true],
    ['60', '00', true],
    ['12', '59', 'Enter a time from 13 to 60 minutes, or leave it blank'],
    ['60', '01', 'Enter a time from 13 to 60 minutes, or leave it blank'],
  ])('maps "%s" min "%s" s to %p', (minutes, seconds, expected) => {
    expect(createRecent5kRule()({ minutes, seconds })).toBe(expected);
  });
});
