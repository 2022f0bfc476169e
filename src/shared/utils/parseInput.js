// Each parser returns `{ value }`, or `{ errorCode }` with a key of forms.errors in the catalogue.

import {
  CM_PER_INCH,
  INCHES_PER_FOOT,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  splitDuration,
} from '@/domain/units';

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
// '1,200' is 1200 in English and 1.2 in most of Europe.
const THOUSANDS_OR_DECIMAL_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const MINUTES_PER_HOUR = 60;

export function parseDecimal(text) {
  const normalizedText = text
    .replace(/[−–]/, '-')
    .replace(/\s*([.,+-])\s*/g, '$1')
    .trim();
  if (normalizedText === '') return { errorCode: 'empty' };
  if (!DECIMAL_PATTERN.test(normalizedText)) return { errorCode: 'notNumber' };
  if (THOUSANDS_OR_DECIMAL_PATTERN.test(normalizedText)) return { errorCode: 'ambiguousComma' };
  return { value: Number(normalizedText.replace(',', '.')) };
}

/** Parses the texts of a multipart field to an array of whole numbers. A blank part is 0. */
function parseParts(texts) {
  const parts = texts.map(parseDecimal);
  if (parts.every((part) => part.errorCode === 'empty')) return { errorCode: 'empty' };

  const counts = parts.map((part) => (part.errorCode === 'empty' ? 0 : part.value));
  if (!counts.every((count) => Number.isInteger(count) && count >= 0)) {
    return { errorCode: 'notWholeNumber' };
  }
  return { value: counts };
}

/** Parses the texts of a time's inputs to seconds. Without hours, 90 minutes is valid. */
export function parseDuration({ hours = '', minutes = '', seconds = '' }) {
  const parsed = parseParts([hours, minutes, seconds]);
  if (parsed.errorCode) return parsed;

  const [hourCount, minuteCount, secondCount] = parsed.value;
  if (secondCount >= SECONDS_PER_MINUTE) return { errorCode: 'secondsOverflow' };
  if (hourCount > 0 && minuteCount >= MINUTES_PER_HOUR) return { errorCode: 'minutesOverflow' };
  return { value: hourCount * SECONDS_PER_HOUR + minuteCount * SECONDS_PER_MINUTE + secondCount };
}

/** Parses the texts of a height's inputs to centimetres. Without feet, 69 inches is valid. */
export function parseFeetAndInches({ feet, inches }) {
  const parsed = parseParts([feet, inches]);
  if (parsed.errorCode) return parsed;

  const [footCount, inchCount] = parsed.value;
  if (footCount > 0 && inchCount >= INCHES_PER_FOOT) return { errorCode: 'inchesOverflow' };
  return { value: (footCount * INCHES_PER_FOOT + inchCount) * CM_PER_INCH };
}

/** The inverse of parseDuration, for prefilling. A null durationSec gives blank inputs. */
export function toDurationTexts(durationSec, { hasHours = true } = {}) {
  if (durationSec === null) return { hours: '', minutes: '', seconds: '' };
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const secondsText = String(seconds).padStart(2, '0');
  return hasHours
    ? { hours: String(hours), minutes: String(minutes).padStart(2, '0'), seconds: secondsText }
    : { hours: '', minutes: String(hours * MINUTES_PER_HOUR + minutes), seconds: secondsText };
}
