import { addLocalDays, countDaysBetween, getWeekRange, toLocalDate } from '@/domain/calendar';

describe('toLocalDate', () => {
  it.each([
    { timeZone: 'Australia/Brisbane', expectedDate: '2027-03-15' },
    { timeZone: 'America/Los_Angeles', expectedDate: '2027-03-14' },
  ])('returns the date in $timeZone', ({ timeZone, expectedDate }) => {
    setTimeZone(timeZone);

    expect(toLocalDate(Date.parse('2027-03-14T20:00Z'))).toBe(expectedDate);
  });
});

describe('getWeekRange', () => {
  it.each(['2026-12-28', '2027-01-01', '2027-01-03'])('spans Monday to Sunday for %s', (date) => {
    expect(getWeekRange(date)).toEqual({ fromDate: '2026-12-28', toDate: '2027-01-03' });
  });
});

describe('across a daylight saving change', () => {
  it('adds one day to a 25-hour day', () => {
    setTimeZone('Europe/Warsaw');

    expect(addLocalDays('2027-10-31', 1)).toBe('2027-11-01');
  });

  it('counts a 23-hour day as one day', () => {
    setTimeZone('Europe/Warsaw');

    expect(countDaysBetween('2027-03-28', '2027-03-29')).toBe(1);
  });
});
