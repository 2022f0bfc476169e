import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/shared/hooks/useProfile';
import { space } from '@/shared/theme/tokens';
import {
  formatDuration,
  formatNumber,
  formatPace,
  formatSpeed,
  getUnitLabel,
} from '@/shared/utils/formatQuantity';

import { LiveFigure } from './LiveFigure';
import { useLiveRun } from '../../hooks/useLiveRun';

// A minimum width keeps a figure in position as it gains digits, and still lets '5:00:00' fit.
const FIGURE_LAYOUTS = {
  row: { variant: 'figure', style: { minWidth: '29%' } },
  smallRow: { variant: 'monoLarge', style: { minWidth: '22%' } },
  twoColumns: { variant: 'figure', style: { width: '50%' } },
  large: { variant: 'figureLarge', style: { width: '50%' } },
};
const LARGE_TIME_PROPS = { variant: 'figureHuge', style: { width: '100%' } };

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
    justifyContent: 'space-around',
    rowGap: space.medium,
    marginBottom: space.tiny,
    marginHorizontal: -space.medium,
  },
});
