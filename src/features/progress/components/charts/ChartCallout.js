import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { colors, radii, space } from '@/shared/theme/tokens';
import { joinWithDots } from '@/shared/utils/formatText';

import { getXPct } from './chartLayout';

/** The date and value of the selected mark, above the plot. */
export function ChartCallout({ mark }) {
  const leftPct = getXPct(mark.xRatio);
  const rightPct = 100 - leftPct;
  return (
    // Each spacer shrinks by flexShrink × width, which is the same for both. So the callout is
    // centred on the mark until it meets an edge, without being measured.
    <View style={styles.row}>
      <View style={{ width: `${leftPct}%`, flexShrink: rightPct }} />
      <View style={styles.callout}>
        <AppText variant="caption" color={colors.textPrimary}>
          {joinWithDots([mark.dateText, mark.valueText])}
        </AppText>
      </View>
      <View style={{ width: `${rightPct}%`, flexShrink: leftPct }} />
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
