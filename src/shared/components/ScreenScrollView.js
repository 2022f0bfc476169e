import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '@/shared/hooks/useReducedMotion';
import { ScrollToViewContext } from '@/shared/hooks/useScrollIntoView';
import { space } from '@/shared/theme/tokens';

/** The scrolling area of a Screen. Its descendants scroll it through useScrollIntoView. */
export function ScreenScrollView({ contentStyle, children }) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  function scrollToView(view) {
    view.measureLayout(contentRef.current, (left, top) => {
      scrollViewRef.current.scrollTo({ y: top - space.medium, animated: !isMotionReduced });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
