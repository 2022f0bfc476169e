import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors, iconSizes, radii, space, touchSizes } from '@/shared/theme/tokens';
import { formatDuration, formatRunDistance } from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';

import { useHasLiveRun, useIsRunPaused, useLiveRun } from '../hooks/useLiveRun';

function RunTotals() {
  const { units } = useProfile();
  const totalsText = useLiveRun(({ durationSec, distanceM }) =>
    joinWithDots([formatDuration(durationSec), formatRunDistance(distanceM, units).text]),
  );
  return (
    <AppText variant="monoStrong" color={colors.onAccent}>
      {totalsText}
    </AppText>
  );
}

/** Sits above the tab bar while a run is unfinished, and returns to Live Run. */
export function ActiveRunBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLiveRun = useHasLiveRun();
  const isPaused = useIsRunPaused();
  if (!hasLiveRun) return null;

  const StateIcon = isPaused ? Pause : Activity;
  return (
    <Touchable
      accessibilityHint={t('run.bar.hint')}
      onPress={() => navigation.navigate('LiveRun')}
      style={[styles.bar, { backgroundColor: isPaused ? colors.caution : colors.brand }]}
    >
      <StateIcon color={colors.onAccent} size={iconSizes.medium} />
      <View style={styles.texts}>
        <AppText variant="label" color={colors.onAccent}>
          {isPaused ? t('run.bar.paused') : t('run.bar.active')}
        </AppText>
        <RunTotals />
      </View>
      <ChevronUp color={colors.onAccent} size={iconSizes.medium} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: touchSizes.running,
    paddingHorizontal: space.gutter,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  texts: { flex: 1 },
});
