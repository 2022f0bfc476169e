import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsRunPaused, useLiveRun } from '@/features/run/hooks/useLiveRun';
import { AppText } from '@/shared/components/AppText';
import { Metric } from '@/shared/components/Metric';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors, space } from '@/shared/theme/tokens';
import {
  formatDuration,
  formatNumber,
  formatPace,
  formatRunDistance,
  formatSpeed,
  getUnitLabel,
} from '@/shared/utils/formatQuantity';

const MAX_LARGE_COLUMN_COUNT = 3;
const MIN_COLUMN_SHARE_PCT = 80;

/** Re-renders only when the text that `formatValue(run)` returns changes. */
function LiveFigure({ describeValue, formatValue, label, unit, variant, style }) {
  const value = useLiveRun(formatValue);
  const color = useIsRunPaused() ? colors.textLabel : colors.textPrimary;
  return (
    <View accessible aria-label={describeValue(value)} style={[styles.figure, style]}>
      <Metric variant={variant} color={color} value={value} unit={unit} />
      {label && <AppText variant="label">{label}</AppText>}
    </View>
  );
}

export function LiveDistance({ isLarge }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const unit = getUnitLabel('distance', units);
  const sizeProps = isLarge
    ? { variant: 'figureHero', label: t(`run.live.distanceUnits.${units}`) }
    : { variant: 'figureHuge', unit };
  return (
    <LiveFigure
      formatValue={(run) => formatRunDistance(run.distanceM, units).value}
      describeValue={(value) => t('run.live.spoken.distance', { value, unit })}
      {...sizeProps}
    />
  );
}

/** Time, average pace, calories and, outdoors, the current speed, in columnCount columns. */
export function LiveFigureGrid({ columnCount }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const isOutdoor = useLiveRun((run) => run.mode === 'outdoor');
  const paceUnit = getUnitLabel('pace', units);
  const speedUnit = getUnitLabel('speed', units);
  const figures = [
    {
      label: t('run.time'),
      formatValue: (run) => formatDuration(run.durationSec),
      describeValue: (value) => t('run.live.spoken.time', { value }),
    },
    {
      label: t('run.live.averagePace', { unit: paceUnit }),
      formatValue: (run) => formatPace(run.averageSpeedKmh, units).value,
      describeValue: (value) => t('run.live.spoken.averagePace', { value, unit: paceUnit }),
    },
    isOutdoor && {
      label: t('run.live.currentSpeed', { unit: speedUnit }),
      formatValue: (run) => formatSpeed(run.speedKmh, units).value,
      describeValue: (value) => t('run.live.spoken.currentSpeed', { value, unit: speedUnit }),
    },
    {
      label: t('units.kcal'),
      formatValue: (run) => formatNumber(run.kcal),
      describeValue: (value) => t('run.live.spoken.calories', { value }),
    },
  ].filter(Boolean);
  const variant = columnCount > MAX_LARGE_COLUMN_COUNT ? 'monoLarge' : 'figure';
  // Below an equal share, so that a long value can widen its column.
  const cellStyle = { flexGrow: 1, minWidth: `${MIN_COLUMN_SHARE_PCT / columnCount}%` };

  return (
    <View style={styles.grid}>
      {figures.map((figure) => (
        <LiveFigure key={figure.label} variant={variant} style={cellStyle} {...figure} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.stack },
});
