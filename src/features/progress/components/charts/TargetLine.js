import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/shared/components/AppText';
import { colors, space } from '@/shared/theme/tokens';

const STROKE_WIDTH = 1.5;
const LEGEND_LINE_WIDTH = 20;

export function TargetLine({ y, width }) {
  return (
    <Line
      x1={0}
      x2={width}
      y1={y}
      y2={y}
      stroke={colors.positive}
      strokeWidth={STROKE_WIDTH}
      strokeDasharray="4 4"
    />
  );
}

export function TargetLegend({ label }) {
  return (
    <View style={styles.legend}>
      <Svg width={LEGEND_LINE_WIDTH} height={2 * STROKE_WIDTH}>
        <TargetLine y={STROKE_WIDTH} width={LEGEND_LINE_WIDTH} />
      </Svg>
      <AppText variant="caption" color={colors.positive}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    top: space.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
  },
});
