import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme/tokens';

import { AppText } from './AppText';

/** The heavy title of a screen. `children` are its trailing action. */
export function PageTitle({ eyebrow, title, description, color, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        {eyebrow && <AppText variant="label">{eyebrow}</AppText>}
        <AppText variant="title" role="heading" color={color}>
          {title}
        </AppText>
        {description && <AppText>{description}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.stack, marginBottom: space.tiny },
  texts: { flex: 1, gap: 2 },
});
