import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { colors, space, touchSizes } from '@/shared/theme/tokens';
import { formatDuration } from '@/shared/utils/formatQuantity';

/** A ListPanel row with a time, or a dash for a null durationSec. `children` follow the title. */
export function TimeRow({ title, durationSec, children }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <View style={styles.titleLine}>
        <AppText variant="bodyStrong">{title}</AppText>
        {children}
      </View>
      {durationSec === null ? (
        <AppText variant="monoLarge" color={colors.textLabel}>
          {t('tools.noResult')}
        </AppText>
      ) : (
        <AppText variant="monoLarge">{formatDuration(durationSec)}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.stack,
    minHeight: touchSizes.main,
    paddingHorizontal: space.card,
    paddingVertical: space.stack,
  },
  titleLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.tiny,
  },
});
