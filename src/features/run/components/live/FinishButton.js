import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { useHapticPress } from '@/shared/hooks/useHapticPress';
import { useServices } from '@/shared/hooks/useServices';
import { applyOpacity, colors, iconSizes, radii, space } from '@/shared/theme/tokens';

import { useHoldPress } from '../../hooks/useHoldPress';

const HOLD_DURATION_MS = 900;
const RELEASE_DURATION_MS = 150;

/** Fills while held, so that a stray touch cannot end the run. A screen reader needs no hold. */
export function FinishButton({ hasIcon, style }) {
  const { t } = useTranslation();
  const { platform, recorder, showToast } = useServices();
  const { isHeld, pressProps } = useHoldPress({
    delayMs: HOLD_DURATION_MS,
    onHold: handleFinish,
    onTap: () => showToast(t('run.live.holdToFinish')),
  });
  const handlePressIn = useHapticPress(pressProps.onPressIn);
  const scaleX = useAnimatedNumber(isHeld ? 1 : 0, {
    durationMs: isHeld ? HOLD_DURATION_MS : RELEASE_DURATION_MS,
    easing: Easing.linear,
    useNativeDriver: true,
  });

  function handleFinish() {
    platform.haptics.playEffect('success');
    recorder.finishRun();
  }

  return (
    <Pressable
      role="button"
      accessibilityActions={[{ name: 'activate', label: t('run.live.finish') }]}
      onAccessibilityAction={handleFinish}
      onAccessibilityTap={handleFinish}
      {...pressProps}
      onPressIn={handlePressIn}
      style={[styles.button, style]}
    >
      <Animated.View style={[styles.fill, { transform: [{ scaleX }] }]} />
      {hasIcon && <Square color={colors.textPrimary} size={iconSizes.medium} />}
      <AppText variant="rowTitle" align="center" style={styles.label}>
        {t('run.live.holdToFinish')}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.small,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  fill: {
    position: 'absolute',
    inset: 0,
    transformOrigin: 'left',
    backgroundColor: applyOpacity(colors.brand, 0.45),
  },
  label: { flexShrink: 1, userSelect: 'none' },
});
