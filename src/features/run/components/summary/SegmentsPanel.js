import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDistanceScale } from '@/domain/history/timeline';
import { getSegmentDistanceM, getSegmentDurationSec } from '@/domain/segments';
import { AppText } from '@/shared/components/AppText';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors } from '@/shared/theme/tokens';
import {
  formatDuration,
  formatIncline,
  formatRunDistance,
  formatSpeed,
  getUnitLabel,
} from '@/shared/utils/formatQuantity';

import { ExpandablePanel } from './ExpandablePanel';
import { SummaryHeaderRow, SummaryRow } from './SummaryRow';

const COLLAPSED_ROW_COUNT = 4;

function SegmentRow({ segment, distanceScale }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const duration = formatDuration(getSegmentDurationSec(segment));
  const speed = formatSpeed(segment.speedKmh, units);
  const incline = formatIncline(segment.inclinePct);
  const distance = formatRunDistance(getSegmentDistanceM(segment) * distanceScale, units);

  return (
    <SummaryRow label={t('summary.segments.row', { duration, speed, incline, distance })}>
      <AppText variant="mono" style={styles.duration}>
        {duration}
      </AppText>
      {[speed.value, incline.text, distance.value].map((value, columnIndex) => (
        <AppText
          key={columnIndex}
          variant="mono"
          color={colors.textPrimary}
          align="right"
          style={styles.column}
        >
          {value}
        </AppText>
      ))}
    </SummaryRow>
  );
}

/** Speeds are as entered; distances follow a correction, so that they add up to the run's. */
export function SegmentsPanel({ run, segments }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const distanceScale = getDistanceScale(run, segments);
  const columnTitles = [
    getUnitLabel('speed', units),
    t('summary.incline'),
    getUnitLabel('distance', units),
  ];

  return (
    <ExpandablePanel
      title={t('summary.segments.title')}
      header={
        <SummaryHeaderRow
          leadingTitle={t('summary.time')}
          titles={columnTitles}
          columnStyle={styles.column}
        />
      }
      rows={segments.map((segment) => (
        <SegmentRow key={segment.startSec} segment={segment} distanceScale={distanceScale} />
      ))}
      collapsedRowCount={COLLAPSED_ROW_COUNT}
    />
  );
}

const styles = StyleSheet.create({
  duration: { flexGrow: 1 },
  column: { minWidth: '20%' },
});
