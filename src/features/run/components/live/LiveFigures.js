import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toDisplayDistance } from '@/domain/units';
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

// A minimum width keeps a figure in position as it gains digits, and still lets '5:00:00' fit.
const FIGURE_LAYOUTS = {
  row: { variant: 'figure', style: { flexGrow: 1, minWidth: '26%' } },
  smallRow: { variant: 'monoLarge', style: { flexGrow: 1, minWidth: '15%' } },
  twoColumns: { variant: 'figure', style: { width: '50%' } },
  large: { variant: 'figureLarge', style: { width: '50%' } },
};
const LARGE_TIME_PROPS = { variant: 'figureHuge', style: { width: '100%' } };

// A third digit before the decimal point would not fit at the large size.
const MAX_LARGE_DISTANCE = 99.99;

/** Re-renders only when the text that `formatValue(run)` returns changes. */
function LiveFigure({ describeValue, formatValue, label, unit, variant, style, labelStyle }) {
  const value = useLiveRun(formatValue);
  const color = useIsRunPaused() ? colors.textLabel : colors.textPrimary;
  return (
    <View accessible aria-label={describeValue(value)} style={style}>
      <Metric align="center" variant={variant} color={color} value={value} unit={unit} />
      {label && (
        <AppText variant="label" align="center" style={labelStyle}>
          {label}
        </AppText>
      )}
    </View>
  );
}

export function LiveDistance({ isLarge }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const unit = getUnitLabel('distance', units);
  const fitsLargeSize = useLiveRun(
    (run) => toDisplayDistance(run.distanceM, units) <= MAX_LARGE_DISTANCE,
  );
  const sizeProps =
    isLarge && fitsLargeSize
      ? {
          variant: 'figureHero',
          label: t(`run.live.distanceUnits.${units}`),
          labelStyle: styles.heroLabel,
        }
      : { variant: 'figureHuge', unit };
  return (
    <LiveFigure
      formatValue={(run) => formatRunDistance(run.distanceM, units).value}
      describeValue={(value) => t('run.live.spoken.distance', { value, unit })}
      {...sizeProps}
    />
  );
}

/** Time, average pace, outdoor speed and calories. `layout` is a key of FIGURE_LAYOUTS. */
export function LiveFigureGrid({ layout }) {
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
      ...(layout === 'large' && LARGE_TIME_PROPS),
    },
    {
      label: t('run.live.averagePace', { unit: paceUnit }),
      formatValue: (run) => formatPace(run.averageSpeedKmh, units).value,
      describeValue: (value) => t('run.live.spoken.averagePace', { value, unit: paceUnit }),
    },
    isOutdoor && {
      label: layout === 'smallRow' ? speedUnit : t('run.live.currentSpeed', { unit: speedUnit }),
      formatValue: (run) =>
        run.signal === 'good' ? formatSpeed(run.speedKmh, units).value : t('run.live.unknownSpeed'),
      describeValue: (value) => t('run.live.spoken.currentSpeed', { value, unit: speedUnit }),
    },
    {
      label: t('units.kcal'),
      formatValue: (run) => formatNumber(run.kcal),
      describeValue: (value) => t('run.live.spoken.calories', { value }),
    },
  ].filter(Boolean);

  return (
    <View style={styles.grid}>
      {figures.map((figure) => (
        <LiveFigure key={figure.label} {...FIGURE_LAYOUTS[layout]} {...figure} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches into the gutter, so that three long figures fit one row at 320 points.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.medium,
    marginHorizontal: -space.medium,
  },
  // Digits have no descenders, so the label moves up into the unused part of their line.
  heroLabel: { marginTop: -space.stack, marginBottom: space.stack },
});
