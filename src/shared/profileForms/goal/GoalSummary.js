import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { MetricRow } from '@/shared/components/MetricRow';
import { Panel } from '@/shared/components/Panel';
import { space } from '@/shared/theme/tokens';

/** Shows what the entered goal implies. Each of `metrics` is `{ label, value, unit }`. */
export function GoalSummary({ description, metrics }) {
  return (
    <Panel style={styles.panel}>
      <AppText variant="note">{description}</AppText>
      <MetricRow variant="figure" metrics={metrics} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.tiny, marginTop: space.small, paddingBottom: space.medium },
});
