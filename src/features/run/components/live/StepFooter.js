import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { useGuardedPress } from '@/shared/components/DoubleTapGuard';
import { Touchable } from '@/shared/components/Touchable';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServices } from '@/shared/hooks/useServices';
import { colors, iconSizes, radii, space, touchSizes } from '@/shared/theme/tokens';
import { preventBreaksAfterNumbers } from '@/shared/utils/formatText';

import { useLiveRun } from '../../hooks/useLiveRun';
import { formatStepSpeed } from '../../utils/formatStepSpeed';

const SKIP_HIT_SLOP = { top: touchSizes.running - touchSizes.minimum };

function StepTarget({ caption, step, isLarge }) {
  const { units } = useProfile();
  const mode = useLiveRun((run) => run.mode);
  return (
    <AppText variant={isLarge ? 'button' : 'noteStrong'}>
      <AppText variant="note">{`${caption} `}</AppText>
      {preventBreaksAfterNumbers(formatStepSpeed(step, { mode, units }).text)}
    </AppText>
  );
}

/** The next step and Skip. Outdoors, where no speed control shows it, also the target of `step`. */
export function StepFooter({ step, isCompact }) {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const isOutdoor = useLiveRun((run) => run.mode === 'outdoor');
  const nextStep = useLiveRun((run) => run.guidance.nextStep);
  const handleSkip = useGuardedPress(recorder.skipStep);

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {isOutdoor && <StepTarget isLarge caption={t('run.guidance.target')} step={step} />}
        {nextStep ? (
          <StepTarget
            isLarge={!isOutdoor && !isCompact}
            caption={t('run.guidance.next', {
              step: t(`workout.steps.${nextStep.kind}`).toLowerCase(),
            })}
            step={nextStep}
          />
        ) : (
          <AppText variant="note">{t('run.guidance.lastStep')}</AppText>
        )}
      </View>
      <Touchable
        aria-label={t('run.guidance.skipStep')}
        hitSlop={SKIP_HIT_SLOP}
        onPress={handleSkip}
        style={styles.skipButton}
      >
        <AppText variant="noteStrong">{t('run.guidance.skip')}</AppText>
        <SkipForward color={colors.textPrimary} size={iconSizes.small} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, paddingVertical: space.tiny },
  // Extends over the panel's padding, so that the target is wide and the label stays aligned.
  skipButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiny,
    minHeight: touchSizes.minimum,
    paddingLeft: space.small,
    paddingRight: space.card,
    marginRight: -space.card,
    borderRadius: radii.control,
  },
});
