import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconDisc } from '@/shared/components/IconDisc';
import { space } from '@/shared/theme/tokens';

/** A label and a title beside an icon. `accent` colours the label and fills the icon's disc. */
export function PanelHeader({ icon, accent, label, title }) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label" color={accent}>
          {label}
        </AppText>
        <AppText variant="cardTitle" role="heading">
          {title}
        </AppText>
      </View>
      <IconDisc icon={icon} color={accent} isFilled={Boolean(accent)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  texts: { flex: 1, gap: space.tiny },
});
