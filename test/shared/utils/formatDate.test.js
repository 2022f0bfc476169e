import { formatDateRange } from '@/shared/utils/formatDate';

describe('formatDateRange', () => {
  it.each([
    ['2027-03-15', '2027-03-21', '15 – 21 March'],
    ['2027-03-29', '2027-04-04', '29 Mar – 4 Apr'],
    ['2026-03-16', '2026-03-22', '16 – 22 March 2026'],
  ])('formats %s to %s, seen in 2027, as %s', (fromDate, toDate, expectedText) => {
    expect(formatDateRange({ fromDate, toDate }, '2027-06-01')).toBe(expectedText);
  });
});
