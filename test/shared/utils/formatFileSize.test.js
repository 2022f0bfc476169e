import { formatFileSize } from '@/shared/utils/formatFileSize';

describe('formatFileSize', () => {
  it.each([
    [0, '0 kB'],
    [23, '0.1 kB'],
    [118_784, '118.8 kB'],
    [56_300_000, '56.3 MB'],
    [2_000_000_000, '2 GB'],
    [2_000_000_001, '2.1 GB'],
  ])('formats %d bytes as %s', (sizeBytes, expectedText) => {
    expect(formatFileSize(sizeBytes)).toBe(expectedText);
  });
});
