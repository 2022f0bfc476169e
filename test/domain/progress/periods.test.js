import { getPeriod, groupRunsByMonth, listBucketDates } from '@/domain/progress/periods';

describe('getPeriod', () => {
  it.each([
    ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
    ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['year', '2027-03-15', '2027-01-01', '2027-12-31'],
  ])('returns the %s of %s', (kind, localDate, fromDate, toDate) => {
    expect(getPeriod(kind, localDate)).toEqual({ kind, fromDate, toDate });
  });
});

describe('listBucketDates', () => {
  it.each([
    ['week', '2027-03-15', 7],
    ['month', '2027-02-15', 28],
    ['month', '2028-02-15', 29],
    ['year', '2027-03-15', 12],
  ])('divides the %s of %s into %d buckets', (kind, localDate, expectedCount) => {
    expect(listBucketDates(getPeriod(kind, localDate))).toHaveLength(expectedCount);
  });

  it.each([
    ['Europe/Warsaw', '2027-03-15', 31],
    ['Europe/Warsaw', '2027-10-15', 31],
    ['America/Santiago', '2027-09-15', 30],
  ])('lists each day across the clock change in %s near %s', (zone, localDate, expectedCount) => {
    setTimeZone(zone);

    const bucketDates = listBucketDates(getPeriod('month', localDate));

    expect(new Set(bucketDates).size).toBe(expectedCount);
  });
});

describe('groupRunsByMonth', () => {
  it('starts a group at each change of month or year', () => {
    const localDates = ['2027-03-31', '2027-03-01', '2027-02-28', '2026-02-28'];

    const groups = groupRunsByMonth(localDates.map((localDate) => ({ localDate })));

    expect(groups.map(({ month, runs }) => [month.fromDate, runs.length])).toEqual([
      ['2027-03-01', 2],
      ['2027-02-01', 1],
      ['2026-02-01', 1],
    ]);
  });
});
