import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { IconDisc } from './IconDisc';

/** Fills the available space with an empty or error state. `children` are its buttons. */
export function CenteredMessage({ icon, color, title, description, children }) {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} color={color} size={72} />
      <AppText variant="cardTitle" role="heading" align="center">
        {title}
      </AppText>
      <AppText align="center">{description}</AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.stack,
    paddingHorizontal: space.small,
    paddingVertical: space.gutter,
  },
  actions: { alignSelf: 'stretch', gap: space.stack, marginTop: space.stack },
});
