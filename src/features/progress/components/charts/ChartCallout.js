import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { colors, radii, space } from '@/shared/theme/tokens';
import { joinWithDots } from '@/shared/utils/formatText';

/** The date and value of the selected mark, above the plot. */
export function ChartCallout({ mark, scale }) {
  const leftWidth = scale.getX(mark.xRatio);
  const rightWidth = scale.width - leftWidth;
  return (
    // Each spacer shrinks by flexShrink × width, which is the same for both. So the callout is
    // centred on the mark until it meets an edge, without being measured.
    <View style={styles.row}>
      <View style={{ width: leftWidth, flexShrink: rightWidth }} />
      <View style={styles.callout}>
        <AppText variant="caption" color={colors.textPrimary}>
          {joinWithDots([mark.dateText, mark.valueText])}
        </AppText>
      </View>
      <View style={{ width: rightWidth, flexShrink: leftWidth }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row' },
  callout: {
    paddingHorizontal: space.stack,
    paddingVertical: space.tiny,
    borderRadius: radii.control,
    backgroundColor: colors.selected,
  },
});
