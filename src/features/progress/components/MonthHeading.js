import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { LabelRow } from '@/shared/components/LabelRow';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors, space } from '@/shared/theme/tokens';
import { formatDate } from '@/shared/utils/formatDate';

import { usePeriodTotals } from '../hooks/usePeriodTotals';
import { formatRunTotals } from '../utils/formatProgress';

/** The totals come from the database, because the loaded pages may hold only part of the month. */
export function MonthHeading({ month }) {
  const { units } = useProfile();
  const { data: totals } = usePeriodTotals(month);
  return (
    <View style={styles.heading}>
      <LabelRow label={formatDate(month.fromDate, 'monthYear')}>
        {totals && <AppText variant="monoSmall">{formatRunTotals(totals, units)}</AppText>}
      </LabelRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.stack, backgroundColor: colors.background },
});
