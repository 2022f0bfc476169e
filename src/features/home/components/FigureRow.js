import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Metric } from '@/shared/components/Metric';
import { space } from '@/shared/theme/tokens';

/** Shows `figures`, each `{ label, value, unit? }`, side by side in the text style `variant`. */
export function FigureRow({ figures, variant }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, unit }) => (
        <View key={label} accessible style={styles.figure}>
          <Metric value={value} unit={unit} variant={variant} />
          <AppText variant="label">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small, marginVertical: space.tiny },
  figure: { flexGrow: 1 },
});
