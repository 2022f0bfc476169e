import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pause from 'lucide-react-native/icons/pause';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Signal from 'lucide-react-native/icons/signal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { RoundIconButton } from '@/shared/components/RoundIconButton';
import { Tag } from '@/shared/components/Tag';
import { TopBar } from '@/shared/components/TopBar';
import { colors } from '@/shared/theme/tokens';

import { useIsRunPaused, useLiveRun } from '../../hooks/useLiveRun';
import { useVoiceCues } from '../../hooks/useVoiceCues';

const SIGNAL_TAG_PROPS = {
  searching: { icon: SatelliteDish, color: colors.info },
  good: { icon: Signal, color: colors.positive },
  weak: { icon: TriangleAlert, color: colors.caution },
};

function RunStatus() {
  const { t } = useTranslation();
  const isPaused = useIsRunPaused();
  const signal = useLiveRun((run) => run.signal);
  const workoutType = useLiveRun((run) => run.workoutType);

  if (isPaused) return <Tag icon={Pause} color={colors.caution} label={t('run.live.paused')} />;
  if (signal) return <Tag {...SIGNAL_TAG_PROPS[signal]} label={t(`run.live.signal.${signal}`)} />;
  const runName = workoutType ? t(`workout.types.${workoutType}`) : t('workout.freeRun');
  return (
    <>
      <AppText variant="label">{t('workout.modes.treadmill')}</AppText>
      <AppText variant="bodyStrong">{runName}</AppText>
    </>
  );
}

export function LiveRunTopBar({ onMinimize }) {
  const { t } = useTranslation();
  const [areCuesOn, setAreCuesOn] = useVoiceCues();
  return (
    <TopBar backIcon={ChevronDown} backLabel={t('run.live.minimise')} onBack={onMinimize}>
      <View collapsable={false} aria-live="polite" style={styles.status}>
        <RunStatus />
      </View>
      <RoundIconButton
        icon={areCuesOn ? Volume2 : VolumeX}
        label={areCuesOn ? t('run.live.turnCuesOff') : t('run.live.turnCuesOn')}
        onPress={() => setAreCuesOn(!areCuesOn)}
      />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, alignItems: 'center' },
});
