import { i18n } from '@/shared/i18n/i18n';

import { formatDuration, formatRunDistance } from './formatQuantity';

/** Returns a personal record's quantity with its title: `{ title: 'Fastest 5K', value, text }`. */
export function formatRecord({ name, distanceM, durationSec }, units) {
  const title = i18n.t(`summary.records.names.${name}`);
  if (name === 'longest') return { title, ...formatRunDistance(distanceM, units) };
  const value = formatDuration(durationSec);
  return { title, value, text: value };
}
