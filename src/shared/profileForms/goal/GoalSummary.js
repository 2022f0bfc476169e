import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Metric } from '@/shared/components/Metric';
import { Panel } from '@/shared/components/Panel';
import { space } from '@/shared/theme/tokens';

/** Shows what the entered goal implies. Each of `metrics` is `{ label, value, unit }`. */
export function GoalSummary({ description, metrics }) {
  return (
    <Panel accessible style={styles.panel}>
      <AppText variant="note">{description}</AppText>
      <View style={styles.row}>
        {metrics.map(({ label, value, unit }) => (
          <View key={label} style={styles.metric}>
            <Metric variant="figure" value={value} unit={unit} />
            <AppText variant="label">{label}</AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: space.small },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  metric: { flexGrow: 1, minWidth: '40%' },
});
