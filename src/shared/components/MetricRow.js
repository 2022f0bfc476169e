import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Metric } from './Metric';

/** Shows `metrics`, each `{ label, value, unit? }`, side by side in the text style `variant`. */
export function MetricRow({ metrics, variant }) {
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value, unit }) => (
        <View key={label} accessible style={styles.metric}>
          <Metric value={value} unit={unit} variant={variant} />
          <AppText variant="label">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small, marginVertical: space.tiny },
  metric: { flexGrow: 1 },
});
