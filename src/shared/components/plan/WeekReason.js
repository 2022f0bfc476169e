import Info from 'lucide-react-native/icons/info';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canKeepLastWeekDistance } from '@/domain/plan/weeklyVolume';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { colors, iconSizes, space } from '@/shared/theme/tokens';
import { formatWeekReason } from '@/shared/utils/formatWeekReason';

function getTrendIcon({ fullDistanceM, previousFullDistanceM }) {
  const changeM = fullDistanceM - (previousFullDistanceM ?? fullDistanceM);
  if (changeM > 0) return { Icon: TrendingUp, color: colors.positive };
  if (changeM < 0) return { Icon: TrendingDown, color: colors.caution };
  return { Icon: Info, color: colors.info };
}

/** Says why `week` has its distance and, if the weekly rule shrank it, offers to undo that. */
export function WeekReason({ week }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { save, isSaving } = useServiceMutation(({ plan }) => plan.keepLastWeekDistance());
  const { Icon, color } = getTrendIcon(week);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Icon color={color} size={iconSizes.medium} />
        <AppText variant="note" style={styles.sentence}>
          {formatWeekReason(week, units)}
        </AppText>
      </View>
      {canKeepLastWeekDistance(week) && (
        <ActionButton
          variant="outlined"
          size="minimum"
          label={t('plan.keepDistance')}
          isLoading={isSaving}
          onPress={save}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.medium, marginTop: space.tiny },
  row: { flexDirection: 'row', gap: space.stack },
  sentence: { flex: 1 },
});
