import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

const DEFAULT_DURATION_MS = 600;

/**
 * Returns an Animated.Value that eases from initialValue to each new targetValue, or jumps to it
 * when the user has reduced motion. Set useNativeDriver when it drives only opacity or a transform.
 */
export function useAnimatedNumber(
  targetValue,
  { initialValue = 0, durationMs = DEFAULT_DURATION_MS, useNativeDriver = false, onFinish } = {},
) {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(
    () => new Animated.Value(isMotionReduced ? targetValue : initialValue),
  );
  const handleFinish = useEffectEvent(() => onFinish?.());

  useEffect(() => {
    if (isMotionReduced) {
      animatedValue.setValue(targetValue);
      handleFinish();
      return undefined;
    }
    const animation = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    });
    animation.start(({ finished }) => {
      if (finished) handleFinish();
    });
    return () => animation.stop();
  }, [animatedValue, targetValue, durationMs, useNativeDriver, isMotionReduced]);

  return animatedValue;
}
