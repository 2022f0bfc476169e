import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Panel } from '@/shared/components/Panel';
import { colors, iconSizes, radii, space } from '@/shared/theme/tokens';

export function WarningPanel({ text }) {
  return (
    <Panel accessible role="alert" accent={colors.caution} style={styles.panel}>
      <TriangleAlert color={colors.caution} size={iconSizes.medium} />
      <AppText variant="noteStrong" style={styles.text}>
        {text}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingVertical: space.medium,
    borderRadius: radii.row,
  },
  text: { flex: 1 },
});
