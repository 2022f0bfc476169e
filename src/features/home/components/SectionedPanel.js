import { StyleSheet, View } from 'react-native';

import { Panel } from '@/shared/components/Panel';
import { Touchable } from '@/shared/components/Touchable';
import { colors, space } from '@/shared/theme/tokens';

/** A panel of PanelSection children, so that it can hold several buttons without nesting them. */
export function SectionedPanel({ accent, children }) {
  return (
    <Panel accent={accent} style={styles.panel}>
      {children}
    </Panel>
  );
}

/** With onPress the section is a button. isFooter makes it a compact row under a divider. */
export function PanelSection({ isFooter = false, onPress, style, ...containerProps }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.section, isFooter && styles.footer, style]}
      {...containerProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0 },
  section: { gap: space.small, padding: space.card },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingVertical: space.medium,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
});
