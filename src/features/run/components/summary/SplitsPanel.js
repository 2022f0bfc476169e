import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { findFastestSplit } from '@/domain/history/splits';
import { AppText } from '@/shared/components/AppText';
import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { useProfile } from '@/shared/hooks/useProfile';
import { applyOpacity, opacities, radii } from '@/shared/theme/tokens';
import { formatPace, formatRunDistance, getUnitLabel } from '@/shared/utils/formatQuantity';

import { ExpandablePanel } from './ExpandablePanel';
import { SummaryRow } from './SummaryRow';

const COLLAPSED_ROW_COUNT = 10;
// Bars start at this share of the slowest speed instead of zero, so that small differences show.
const BASELINE_SPEED_RATIO = 0.85;

function SplitRow({ split, splitNumber, isFastest, color, barStyle }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const pace = formatPace(split.speedKmh, units);
  const distance = formatRunDistance(split.distanceM, units);
  const label = split.isPartial
    ? t('summary.splits.partialRow', { distance: distance.text, pace: pace.text })
    : t(`summary.splits.row.${units}`, { splitNumber, pace: pace.text });
  const backgroundColor = isFastest ? color : applyOpacity(color, opacities.muted);

  return (
    <SummaryRow label={isFastest ? t('summary.splits.fastest', { label }) : label}>
      <AppText variant="mono" style={styles.number}>
        {split.isPartial ? distance.value : splitNumber}
      </AppText>
      <View style={styles.track}>
        <Animated.View style={[styles.bar, { backgroundColor }, barStyle]} />
      </View>
      <AppText variant="monoStrong" align="right" style={styles.pace}>
        {pace.value}
      </AppText>
    </SummaryRow>
  );
}

export function SplitsPanel({ splits, color }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const scaleX = useAnimatedNumber(1, { useNativeDriver: true });
  const speedsKmh = splits.map((split) => split.speedKmh);
  const baselineKmh = Math.min(...speedsKmh) * BASELINE_SPEED_RATIO;
  const rangeKmh = Math.max(...speedsKmh) - baselineKmh;
  const fastestSplit = findFastestSplit(splits, units);

  const rows = splits.map((split, splitIndex) => (
    <SplitRow
      key={splitIndex}
      split={split}
      splitNumber={splitIndex + 1}
      isFastest={split === fastestSplit}
      color={color}
      barStyle={{
        width: `${((split.speedKmh - baselineKmh) / rangeKmh) * 100}%`,
        transform: [{ scaleX }],
      }}
    />
  ));

  return (
    <ExpandablePanel
      title={t('summary.splits.title')}
      unit={t('summary.paceUnit', { unit: getUnitLabel('pace', units) })}
      rows={rows}
      collapsedRowCount={COLLAPSED_ROW_COUNT}
    />
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 40 },
  track: { flex: 1 },
  bar: { height: 16, borderRadius: radii.bar, transformOrigin: 'left' },
  pace: { minWidth: 59 },
});
