import { i18n } from '@/shared/i18n/i18n';

const SIZE_UNITS = [
  { unitName: 'gigabytes', unitBytes: 1e9 },
  { unitName: 'megabytes', unitBytes: 1e6 },
  { unitName: 'kilobytes', unitBytes: 1e3 },
];

/** Returns '56.3 MB'. It rounds up, so that a file over the size limit never shows as the limit. */
export function formatFileSize(sizeBytes) {
  const { unitName, unitBytes } =
    SIZE_UNITS.find((unit) => sizeBytes >= unit.unitBytes) ?? SIZE_UNITS.at(-1);
  const size = Math.ceil((sizeBytes * 10) / unitBytes) / 10;
  return i18n.t(`backup.fileSizes.${unitName}`, { size });
}
