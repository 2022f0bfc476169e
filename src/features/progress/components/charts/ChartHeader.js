import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Metric } from '@/shared/components/Metric';
import { space } from '@/shared/theme/tokens';

/** The label and figure above a chart. `detail` follows the figure; `children` are its buttons. */
export function ChartHeader({ label, quantity, detail, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText variant="label" role="heading">
          {label}
        </AppText>
        <View style={styles.figureLine}>
          <Metric variant="figure" {...quantity} />
          {detail}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1 },
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.stack,
    rowGap: space.tiny,
  },
});
