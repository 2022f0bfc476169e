import { useTranslation } from 'react-i18next';
import { StyleSheet, View, ActivityIndicator } from 'react-native';

import { clamp } from '@/domain/math';
import { AppText } from '@/shared/components/AppText';
import { Metric } from '@/shared/components/Metric';
import { ProgressTrack } from '@/shared/components/ProgressTrack';
import { colors, space } from '@/shared/theme/tokens';
import { formatNumber } from '@/shared/utils/formatQuantity';

/** A percentage and a bar, or a spinner when `ratio` is undefined. */
export function StepProgress({ ratio, label, description }) {
  const { t } = useTranslation();
  if (ratio === undefined) {
    return (
      <View style={styles.spinnerRow}>
        <ActivityIndicator aria-label={label} color={colors.brand} />
        <AppText style={styles.spinnerText}>{description}</AppText>
      </View>
    );
  }

  const percentText = formatNumber(clamp(ratio, 0, 1) * 100);
  return (
    <View style={styles.column}>
      <Metric variant="figureLarge" value={percentText} unit={t('units.percent')} />
      <ProgressTrack ratio={ratio} label={label} color={colors.brand} />
      <AppText>{description}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.medium, paddingBottom: space.card },
  spinnerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingVertical: space.card,
  },
  spinnerText: { flex: 1 },
});
