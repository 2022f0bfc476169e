import File from 'lucide-react-native/icons/file';
import FileX from 'lucide-react-native/icons/file-x';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconDisc } from '@/shared/components/IconDisc';
import { Panel } from '@/shared/components/Panel';
import { colors, radii, space } from '@/shared/theme/tokens';
import { formatFileSize } from '@/shared/utils/formatFileSize';

export function FilePanel({ file: { name, sizeBytes }, isRejected }) {
  const accent = isRejected ? colors.caution : colors.info;
  return (
    <Panel accessible accent={accent} style={styles.panel}>
      <IconDisc isFilled icon={isRejected ? FileX : File} color={accent} />
      <View style={styles.texts}>
        <AppText variant="noteStrong">{name}</AppText>
        {Number.isFinite(sizeBytes) && (
          <AppText variant="mono">{formatFileSize(sizeBytes)}</AppText>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    padding: space.medium,
    borderRadius: radii.row,
  },
  texts: { flex: 1 },
});
