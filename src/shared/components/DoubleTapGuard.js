import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 250;

const TouchBlockSetterContext = createContext(null);

/**
 * Absorbs the second tap of a double tap, which would otherwise press whatever has replaced the
 * button: Resume after Pause, or the tab under a sheet's Save.
 */
export function DoubleTapGuard({ children }) {
  const [areTouchesBlocked, setAreTouchesBlocked] = useState(false);

  useEffect(() => {
    if (!areTouchesBlocked) return undefined;
    const timeoutId = setTimeout(() => setAreTouchesBlocked(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [areTouchesBlocked]);

  return (
    <TouchBlockSetterContext value={setAreTouchesBlocked}>
      {children}
      {areTouchesBlocked && (
        <View testID="touchBlocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </TouchBlockSetterContext>
  );
}

/** Returns a press handler that blocks touches for the double-tap timeout and calls onPress. */
export function useGuardedPress(onPress) {
  const setAreTouchesBlocked = use(TouchBlockSetterContext);
  return () => {
    setAreTouchesBlocked(true);
    onPress();
  };
}
