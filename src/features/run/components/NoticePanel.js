import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Panel } from '@/shared/components/Panel';
import { iconSizes, space } from '@/shared/theme/tokens';

/** A tinted message that needs a decision. `children` are its buttons. */
export function NoticePanel({ icon: Icon, color, title, description, children }) {
  return (
    <Panel accent={color}>
      <View style={styles.heading}>
        <Icon color={color} size={iconSizes.medium} />
        <AppText variant="rowTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="note">{description}</AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.stack },
  title: { flex: 1 },
  actions: { marginTop: space.tiny },
});
