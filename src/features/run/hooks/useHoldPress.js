import { useEffect, useEffectEvent, useRef, useState } from 'react';

/**
 * Returns `{ isHeld, pressProps }` for a pressable. A press that lasts delayMs calls onHold, and
 * again every repeatIntervalMs if that is set. A shorter press calls onTap. This replaces
 * onLongPress, which React Native cancels once the finger drifts 10 points, as a runner's does.
 */
export function useHoldPress({ delayMs, repeatIntervalMs, onHold, onTap }) {
  const [isHeld, setIsHeld] = useState(false);
  const hasDelayElapsedRef = useRef(false);
  const handleHold = useEffectEvent(onHold);

  useEffect(() => {
    if (!isHeld) return undefined;
    let timeoutId = setTimeout(handleTimeout, delayMs);

    function handleTimeout() {
      hasDelayElapsedRef.current = true;
      if (repeatIntervalMs) timeoutId = setTimeout(handleTimeout, repeatIntervalMs);
      handleHold();
    }

    return () => clearTimeout(timeoutId);
  }, [isHeld, delayMs, repeatIntervalMs]);

  const pressProps = {
    onPressIn() {
      hasDelayElapsedRef.current = false;
      setIsHeld(true);
    },
    onPressOut: () => setIsHeld(false),
    onPress() {
      if (!hasDelayElapsedRef.current) onTap();
      // A screen reader calls onPress without onPressIn.
      hasDelayElapsedRef.current = false;
    },
  };
  return { isHeld, pressProps };
}
