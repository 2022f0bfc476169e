import { Fragment, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useReducedMotion } from '@/shared/hooks/useReducedMotion';
import { space } from '@/shared/theme/tokens';

// A drag that first covers this distance vertically is left to the scroll view.
const ACTIVATION_OFFSETS_PX = [-16, 16];
const MIN_SWIPE_PX = 48;
// The share of the finger's movement that the content follows.
const DRAG_RATIOS = { enabled: 0.4, disabled: 0.1 };

/** Calls onSwipeLeft or onSwipeRight after a horizontal swipe. A direction without one resists. */
export function SwipeArea({ onSwipeLeft, onSwipeRight, children }) {
  const isMotionReduced = useReducedMotion();
  const [translateX] = useState(() => new Animated.Value(0));
  // Keys the content: remounting it cancels the press on the control where the drag began.
  const [dragCount, setDragCount] = useState(0);
  const getSwipeHandler = (translationX) => (translationX < 0 ? onSwipeLeft : onSwipeRight);

  function handleUpdate({ translationX }) {
    if (isMotionReduced) return;
    const dragRatio = getSwipeHandler(translationX) ? DRAG_RATIOS.enabled : DRAG_RATIOS.disabled;
    translateX.setValue(translationX * dragRatio);
  }

  function handleEnd({ translationX }, isCompleted) {
    setDragCount((count) => count + 1);
    const handleSwipe = getSwipeHandler(translationX);
    if (isCompleted && handleSwipe && Math.abs(translationX) >= MIN_SWIPE_PX) {
      handleSwipe();
      // The new content enters from the side that the finger came from.
      if (!isMotionReduced) translateX.setValue(-Math.sign(translationX) * MIN_SWIPE_PX);
    }
    Animated.spring(translateX, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
  }

  const panGesture = Gesture.Pan()
    .withTestId('swipe')
    .runOnJS(true)
    .activeOffsetX(ACTIVATION_OFFSETS_PX)
    .failOffsetY(ACTIVATION_OFFSETS_PX)
    .onUpdate(handleUpdate)
    .onEnd(handleEnd);

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View style={styles.area}>
        <Animated.View style={[styles.content, { transform: [{ translateX }] }]}>
          <Fragment key={dragCount}>{children}</Fragment>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  content: { gap: space.stack },
});
