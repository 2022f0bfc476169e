import { parseDecimal, parseDuration } from '@/shared/utils/parseInput';

describe('parseDecimal', () => {
  it.each([
    ['93.5', 93.5],
    ['93,5', 93.5],
    [' 93.5 ', 93.5],
    ['93, 5', 93.5],
    ['93.', 93],
    [',5', 0.5],
    ['0,125', 0.125],
    ['42.195', 42.195],
    ['−2', -2],
  ])('parses "%s" as %d', (text, expectedValue) => {
    expect(parseDecimal(text)).toEqual({ value: expectedValue });
  });

  it.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['1,200', 'ambiguousComma'],
    ['9 3', 'notNumber'],
    ['1.2.3', 'notNumber'],
    ['1e3', 'notNumber'],
    ['0x10', 'notNumber'],
    ['.', 'notNumber'],
  ])('rejects "%s" with errorCode %s', (text, expectedErrorCode) => {
    expect(parseDecimal(text)).toEqual({ errorCode: expectedErrorCode });
  });
});

describe('parseDuration', () => {
  it.each([
    [{ hours: '3', minutes: '59', seconds: '30' }, 14370],
    [{ hours: ' 4 ', minutes: '', seconds: '' }, 14400],
    [{ minutes: '90' }, 5400],
  ])('parses %j as %d s', (texts, expectedSec) => {
    expect(parseDuration(texts)).toEqual({ value: expectedSec });
  });

  it.each([
    [{ hours: '', minutes: ' ', seconds: '' }, 'empty'],
    [{ minutes: '25.5' }, 'notWholeNumber'],
    [{ minutes: '-5' }, 'notWholeNumber'],
    [{ minutes: 'abc' }, 'notWholeNumber'],
    [{ minutes: '25', seconds: '60' }, 'secondsOverflow'],
    [{ hours: '1', minutes: '60' }, 'minutesOverflow'],
  ])('rejects %j with errorCode %s', (texts, expectedErrorCode) => {
    expect(parseDuration(texts)).toEqual({ errorCode: expectedErrorCode });
  });
});
