import { StyleSheet, View } from 'react-native';

import { radii, space } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Metric } from './Metric';
import { Panel } from './Panel';

/** A row of tiles, one per `{ label, value, unit? }`. A long value widens its tile. */
export function MetricTiles({ metrics }) {
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value, unit }) => (
        <Panel
          key={label}
          accessible
          aria-label={[`${label}:`, value, unit].filter(Boolean).join(' ')}
          style={styles.tile}
        >
          <Metric value={value} unit={unit} />
          <AppText variant="label">{label}</AppText>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.tiny / 2,
    paddingVertical: space.medium,
    borderRadius: radii.row,
  },
});
