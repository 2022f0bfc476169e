import {
  buildDateMarks,
  buildTicks,
  DECIMAL_TICK_STEPS,
  DURATION_TICK_STEPS_SEC,
  findNearestMark,
} from '@/domain/progress/chartAxis';

describe('buildTicks', () => {
  it.each([
    { values: [0, 0.2], expectedTicks: [0, 1] },
    { values: [0, 9], expectedTicks: [0, 5, 10] },
    { values: [0, 10], expectedTicks: [0, 5, 10] },
    { values: [0, 1000], expectedTicks: [0, 500, 1000] },
    { values: [93.5, 91.1, 88.5], expectedTicks: [88, 90, 92, 94] },
  ])('encloses $values in $expectedTicks', ({ values, expectedTicks }) => {
    expect(buildTicks(values, DECIMAL_TICK_STEPS)).toEqual(expectedTicks);
  });

  it('spans one step when all values are equal', () => {
    expect(buildTicks([70, 70], DECIMAL_TICK_STEPS)).toEqual([70, 71]);
  });

  it('puts time ticks on round minutes', () => {
    expect(buildTicks([15538, 14400], DURATION_TICK_STEPS_SEC)).toEqual([14400, 15000, 15600]);
  });

  it('uses the largest step when none fits', () => {
    expect(buildTicks([0, 8], [1, 2])).toEqual([0, 2, 4, 6, 8]);
  });
});

describe('buildDateMarks', () => {
  it.each([
    { localDates: ['2027-03-01'], expectedXRatios: [0] },
    { localDates: ['2027-03-27', '2027-03-28', '2027-03-31'], expectedXRatios: [0, 0.25, 1] },
  ])('positions $localDates at $expectedXRatios', ({ localDates, expectedXRatios }) => {
    const marks = buildDateMarks(localDates.map((localDate) => ({ localDate })));

    expect(marks.map((mark) => mark.xRatio)).toEqual(expectedXRatios);
  });
});

describe('findNearestMark', () => {
  it.each([
    [-0.1, 0.2],
    [0.49, 0.2],
    [0.51, 0.8],
    [1.2, 0.8],
  ])('maps xRatio %d to the mark at %d', (xRatio, expectedXRatio) => {
    const marks = [{ xRatio: 0.2 }, { xRatio: 0.8 }];

    expect(findNearestMark(marks, xRatio)).toEqual({ xRatio: expectedXRatio });
  });
});
