import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/shared/components/ActionButton';
import { useServices } from '@/shared/hooks/useServices';
import { colors, space } from '@/shared/theme/tokens';

import { FinishButton } from './FinishButton';
import { useIsRunPaused } from '../../hooks/useLiveRun';

export function LiveRunControls({ isCompact }) {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const { icon, ...buttonProps } = useIsRunPaused()
    ? {
        icon: Play,
        label: t('run.live.resume'),
        accent: colors.positive,
        onPress: recorder.resumeRun,
      }
    : {
        icon: Pause,
        label: t('run.live.pause'),
        accent: colors.textPrimary,
        onPress: recorder.pauseRun,
      };

  return (
    <View style={styles.row}>
      <ActionButton
        size="running"
        icon={isCompact ? undefined : icon}
        style={styles.button}
        {...buttonProps}
      />
      <FinishButton hasIcon={!isCompact} style={isCompact ? styles.button : styles.wideButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.stack },
  button: { flex: 1 },
  // Fits the icon and the label on one line at the largest text size.
  wideButton: { flex: 1.25 },
});
