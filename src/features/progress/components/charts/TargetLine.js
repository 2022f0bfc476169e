import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/shared/components/AppText';
import { colors, space } from '@/shared/theme/tokens';

const LINE_HEIGHT = 4;
const LEGEND_LINE_WIDTH = 20;

function DashedLine({ width }) {
  return (
    <Svg width={width} height={LINE_HEIGHT}>
      <Line
        x2="100%"
        y1="50%"
        y2="50%"
        stroke={colors.positive}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
    </Svg>
  );
}

export function TargetLine({ y }) {
  return (
    <View style={[styles.line, { top: y - LINE_HEIGHT / 2 }]}>
      <DashedLine width="100%" />
    </View>
  );
}

export function TargetLegend({ label }) {
  return (
    <View style={styles.legend}>
      <DashedLine width={LEGEND_LINE_WIDTH} />
      <AppText variant="caption" color={colors.positive}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0 },
  legend: {
    position: 'absolute',
    top: space.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
  },
});
