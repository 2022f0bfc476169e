import Info from 'lucide-react-native/icons/info';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canKeepLastWeekDistance } from '@/domain/plan/weeklyVolume';
import { AppText } from '@/shared/components/AppText';
import { useGuardedPress } from '@/shared/components/DoubleTapGuard';
import { Panel } from '@/shared/components/Panel';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { colors, iconSizes, radii, space } from '@/shared/theme/tokens';
import { formatDistance } from '@/shared/utils/formatQuantity';
import { formatWeekReason } from '@/shared/utils/formatWeekReason';

function getTrendIcon({ fullDistanceM, previousFullDistanceM }) {
  const changeM = fullDistanceM - (previousFullDistanceM ?? fullDistanceM);
  if (changeM > 0) return { Icon: TrendingUp, color: colors.positive };
  if (changeM < 0) return { Icon: TrendingDown, color: colors.caution };
  return { Icon: Info, color: colors.info };
}

// Not an ActionButton, whose single line would cut this label off at large text sizes.
function KeepDistanceButton({ distanceM }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { save } = useServiceMutation(({ plan }) => plan.keepLastWeekDistance());
  const handlePress = useGuardedPress(save);

  return (
    <Panel onPress={handlePress} style={styles.button}>
      <AppText variant="bodyStrong" align="center">
        {t('plan.keepDistance')}
      </AppText>
      <AppText variant="mono">{formatDistance(distanceM, units).text}</AppText>
    </Panel>
  );
}

/** Says why `week` has its distance and, if the weekly rule shrank it, offers to undo that. */
export function WeekReason({ week }) {
  const { units } = useProfile();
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
        <KeepDistanceButton distanceM={week.previousFullDistanceM} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.medium, marginTop: space.tiny },
  row: { flexDirection: 'row', gap: space.stack },
  sentence: { flex: 1 },
  button: {
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.small,
    borderRadius: radii.row,
    backgroundColor: colors.surfaceVariant,
  },
});
