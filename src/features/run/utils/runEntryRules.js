// Parsing and react-hook-form rules for the forms that add or correct a run.

import { findTotalsError } from '@/domain/history/runEdits';
import { calculateSpeedKmh, getDisplaySpeedLimits } from '@/domain/speed';
import { fromDisplayDistance } from '@/domain/units';
import { i18n } from '@/shared/i18n/i18n';
import { formatDuration, formatSpeed } from '@/shared/utils/formatQuantity';
import { parseDecimal, parseDuration } from '@/shared/utils/parseInput';
import { createDurationRule, createNumberRule } from '@/shared/utils/validateInput';

/** Returns the timestamp of the hour and minute of `time` on the day of `date`. */
export function combineDateAndTime(date, time) {
  return new Date(date).setHours(time.getHours(), time.getMinutes(), 0, 0);
}

/** Returns null when `text` is not a number. */
export function parseDistanceM(text, units) {
  const { value, errorCode } = parseDecimal(text);
  return errorCode ? null : fromDisplayDistance(value, units);
}

/** Returns true, or the message that says why no run can have `totals`. */
function validateTotals(totals, units) {
  const errorCode = findTotalsError(totals);
  if (!errorCode) return true;
  const speed = formatSpeed(calculateSpeedKmh(totals.distanceM, totals.durationSec), units);
  return i18n.t(`summary.errors.${errorCode}`, { speed, ...getDisplaySpeedLimits(units) });
}

/** The speed is not checked while getDurationSec(formValues) returns null. */
export function createDistanceRules(getDurationSec, units) {
  return {
    number: createNumberRule({
      min: 0,
      max: Infinity,
      rangeMessage: i18n.t('summary.errors.distance'),
    }),
    totals: (text, formValues) => {
      const totals = {
        distanceM: parseDistanceM(text, units),
        durationSec: getDurationSec(formValues),
      };
      return totals.durationSec === null || validateTotals(totals, units);
    },
  };
}

export function createRunDurationRule(limitsSec) {
  const rangeMessage = i18n.t('summary.errors.duration', {
    min: formatDuration(limitsSec.min),
    max: formatDuration(limitsSec.max),
  });
  return createDurationRule({ ...limitsSec, rangeMessage });
}

/** Returns null unless `texts` pass createRunDurationRule(limitsSec). */
export function parseRunDurationSec(texts, limitsSec) {
  const isValid = createRunDurationRule(limitsSec)(texts) === true;
  return isValid ? parseDuration(texts).value : null;
}
