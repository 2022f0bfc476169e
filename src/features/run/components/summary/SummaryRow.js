import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { space } from '@/shared/theme/tokens';

/** A row of cells that a screen reader announces as the one sentence in `label`. */
export function SummaryRow({ label, children }) {
  return (
    <View accessible aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

/** Titles the columns. Screen readers skip it, because each row names its values. */
export function SummaryHeaderRow({ leadingTitle, titles, columnStyle }) {
  return (
    <View aria-hidden style={styles.row}>
      <AppText variant="caption" style={styles.leadingTitle}>
        {leadingTitle}
      </AppText>
      {titles.map((title) => (
        <AppText key={title} variant="caption" align="right" style={columnStyle}>
          {title}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  leadingTitle: { flex: 1 },
});
