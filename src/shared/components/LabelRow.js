import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme/tokens';

import { AppText } from './AppText';

/** The uppercase heading of a panel, with `children` at its trailing edge. */
export function LabelRow({ label, color, children }) {
  return (
    <View style={styles.row}>
      <AppText variant="label" role="heading" color={color} style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  label: { flex: 1 },
});
