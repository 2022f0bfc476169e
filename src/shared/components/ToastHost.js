import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/shared/hooks/useServices';
import { radii, space } from '@/shared/theme/tokens';

import { AppText } from './AppText';

const TOAST_DURATION_MS = 5000;

/** Shows the services' toasts at the top, where they cover neither the keyboard nor Pause. */
export function ToastHost() {
  const { subscribeToToasts } = useServices();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState({ id: 0, message: '', isVisible: false });

  useEffect(
    () =>
      subscribeToToasts((message) => {
        setToast(({ id }) => ({ id: id + 1, message, isVisible: true }));
        AccessibilityInfo.announceForAccessibility(message);
      }),
    [subscribeToToasts],
  );

  return (
    <Snackbar
      // A new key restarts the timeout when one toast replaces another.
      key={toast.id}
      visible={toast.isVisible}
      duration={TOAST_DURATION_MS}
      accessibilityLiveRegion="none"
      pointerEvents="none"
      onDismiss={() => setToast((current) => ({ ...current, isVisible: false }))}
      wrapperStyle={[styles.wrapper, { top: insets.top }]}
      style={styles.toast}
    >
      <AppText variant="noteStrong">{toast.message}</AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto' },
  // Tall enough to cover a page title whole, instead of cutting through its letters.
  toast: {
    alignItems: 'center',
    minHeight: 68,
    marginHorizontal: space.medium,
    marginTop: space.small,
    borderRadius: radii.row,
  },
});
