import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { colors } from '@/shared/theme/tokens';

function getHintName({ mode, workout, isGuided }) {
  // The guidance switch can be scrolled out of view, so the footer also says when it is off.
  if (workout && !isGuided) return 'guidanceOff';
  const isWarmUpShown = mode === 'treadmill' && workout?.steps[0].kind === 'warmup';
  return isWarmUpShown ? 'warmUp' : mode;
}

function StartHint({ setup }) {
  const { t } = useTranslation();
  const hintName = getHintName(setup);
  return (
    <AppText
      variant="note"
      align="center"
      aria-live="polite"
      color={hintName === 'guidanceOff' ? colors.caution : undefined}
    >
      {t(`run.setup.hints.${hintName}`)}
    </AppText>
  );
}

/** Start, or for an outdoor run without location access, the action that obtains it. */
export function SetupFooter({ setup, locationAccess }) {
  const { t } = useTranslation();
  const { mode, workout, isGuided, settings } = setup;
  const { save: startRun, isSaving } = useServiceMutation(
    ({ recorder }) => recorder.startRun({ mode, workoutId: workout?.id, isGuided, ...settings }),
    // startRun returns null when location was switched off after the last check.
    { onSuccess: (runId) => runId === null && locationAccess.query.refetch() },
  );
  const accessStatus = mode === 'outdoor' ? locationAccess.query.data?.status : 'granted';

  if (!accessStatus) return null;
  if (accessStatus === 'undetermined') {
    return <ActionButton label={t('run.location.allow')} onPress={locationAccess.requestAccess} />;
  }
  if (accessStatus !== 'granted') {
    return (
      <ActionButton label={t('run.location.openSettings')} onPress={locationAccess.openSettings} />
    );
  }
  return (
    <>
      <StartHint setup={setup} />
      <ActionButton
        icon={Play}
        label={t('run.setup.start')}
        isLoading={isSaving}
        onPress={startRun}
      />
    </>
  );
}
