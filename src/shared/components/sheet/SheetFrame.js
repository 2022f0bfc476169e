import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { colors, radii, space, touchSizes } from '@/shared/theme/tokens';

import { AppText } from '../AppText';
import { RoundIconButton } from '../RoundIconButton';

const SLIDE_DURATION_MS = 280;

export function SheetFrame({ isOpen, title, onClose, onTransitionEnd, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const openRatio = useAnimatedNumber(isOpen ? 1 : 0, {
    durationMs: SLIDE_DURATION_MS,
    useNativeDriver: true,
    onFinish: onTransitionEnd,
  });
  const translateY = openRatio.interpolate({ inputRange: [0, 1], outputRange: [windowHeight, 0] });
  const handleDismiss = () => onClose?.();
  useBackButton(isOpen, handleDismiss);

  return (
    <View aria-hidden={!isOpen} style={[styles.overlay, !isOpen && styles.closingOverlay]}>
      <Animated.View aria-hidden style={[styles.scrim, { opacity: openRatio }]}>
        <Pressable focusable={false} onPress={handleDismiss} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.anchor, { paddingTop: insets.top + space.card }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          onAccessibilityEscape={handleDismiss}
          style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
        >
          <View style={styles.header}>
            <AppText variant="cardTitle" role="heading" style={styles.fill}>
              {title}
            </AppText>
            {onClose && (
              <RoundIconButton isPlain icon={X} label={t('common.close')} onPress={onClose} />
            )}
          </View>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden' },
  closingOverlay: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  anchor: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchSizes.minimum,
    marginTop: space.medium,
    marginLeft: space.gutter,
    marginRight: space.small,
  },
});
