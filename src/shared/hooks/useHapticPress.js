import { useServices } from './useServices';

/** Returns a press handler that plays a light haptic and then calls onPress without arguments. */
export function useHapticPress(onPress) {
  const { haptics } = useServices().platform;
  return () => {
    haptics.playEffect('tap');
    onPress();
  };
}
