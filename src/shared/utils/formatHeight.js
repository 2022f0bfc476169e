import { splitHeight } from '@/domain/units';
import { i18n } from '@/shared/i18n/i18n';

/** Returns '175 cm', '5 ft 9 in' or '6 ft'. */
export function formatHeight(heightCm, units) {
  if (units === 'km') return `${Math.round(heightCm)} ${i18n.t('units.centimetres')}`;
  const { feet, inches } = splitHeight(heightCm);
  const feetText = `${feet} ${i18n.t('units.feet')}`;
  return inches === 0 ? feetText : `${feetText} ${inches} ${i18n.t('units.inches')}`;
}
