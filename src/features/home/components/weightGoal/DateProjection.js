import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { colors, radii, space } from '@/shared/theme/tokens';
import { formatDayAndMonth } from '@/shared/utils/formatDate';
import { formatWeightLoss } from '@/shared/utils/formatGoal';
import { preventBreaksAfterNumbers } from '@/shared/utils/formatText';

function DateTile({ label, localDate, color }) {
  const date = formatDayAndMonth(localDate, useToday());
  return (
    <View accessible aria-label={`${label}: ${date}`} style={styles.tile}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="bodyStrong" color={color}>
        {date}
      </AppText>
    </View>
  );
}

/** Compares the goal's date with the date on which the current week's rate would reach it. */
export function DateProjection({ goal, progress: { projectedDate, projectedLossKg } }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const isOnSchedule = projectedDate <= goal.targetDate;
  const loss = preventBreaksAfterNumbers(formatWeightLoss(projectedLossKg, units));
  return (
    <>
      <View style={styles.row}>
        <DateTile label={t('home.weightGoal.targetDate')} localDate={goal.targetDate} />
        <DateTile
          label={t('home.weightGoal.projectedDate')}
          localDate={projectedDate}
          color={isOnSchedule ? colors.positive : colors.caution}
        />
      </View>
      <AppText variant="note">
        {isOnSchedule
          ? t('home.weightGoal.onSchedule')
          : t('home.weightGoal.behindSchedule', { loss })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small, marginTop: space.tiny },
  tile: {
    flexGrow: 1,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
});
