import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '@/shared/theme/tokens';

import { ScreenScrollView } from './ScreenScrollView';

/**
 * The frame of every screen: safe areas, keyboard avoidance, a fixed `topBar`, scrolling `children`
 * and a `footer` pinned above the keyboard. With isScrollable off, `children` fill the space with
 * no padding, and keep it when a sheet opens the keyboard; give screenContentStyle to a list inside.
 */
export function Screen({ topBar, footer, isScrollable = true, children }) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {/* Android is edge-to-edge, so there too the keyboard does not resize the window. */}
      <KeyboardAvoidingView enabled={isScrollable} behavior="padding" style={styles.fill}>
        {topBar}
        {isScrollable ? (
          <ScreenScrollView contentStyle={styles.content}>{children}</ScreenScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.stack,
    paddingHorizontal: space.gutter,
    paddingTop: space.medium,
    paddingBottom: space.card,
  },
  footer: {
    gap: space.stack,
    paddingHorizontal: space.gutter,
    paddingTop: space.stack,
    paddingBottom: space.card,
  },
});

export const screenContentStyle = styles.content;
