import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

const DEFAULT_DURATION_MS = 600;
const DEFAULT_EASING = Easing.out(Easing.cubic);

/**
 * Returns an Animated.Value that eases from initialValue to each new targetValue, or jumps to it
 * when the user has reduced motion. Set useNativeDriver when it drives only opacity or a transform.
 */
export function useAnimatedNumber(
  targetValue,
  {
    initialValue = 0,
    durationMs = DEFAULT_DURATION_MS,
    easing = DEFAULT_EASING,
    useNativeDriver = false,
    onFinish,
  } = {},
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
      easing,
      useNativeDriver,
    });
    animation.start(({ finished }) => {
      if (finished) handleFinish();
    });
    return () => animation.stop();
  }, [animatedValue, targetValue, durationMs, easing, useNativeDriver, isMotionReduced]);

  return animatedValue;
}
