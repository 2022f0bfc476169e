import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors, radii } from '@/shared/theme/tokens';

import { CHART_HEIGHT, getXPct, getY, PLOT_BOTTOM } from './chartLayout';

const DOT_SIZE = 14;

/** The line through `marks`, the fading area under it, and a dot on dotMark. */
export function TrendLine({ marks, dotMark, ticks, color }) {
  const gradientId = useId();
  const coordinates = marks.map((mark) => `${getXPct(mark.xRatio)} ${getY(mark.value, ticks)}`);
  const linePath = `M${coordinates.join(' L')}`;
  const dotPosition = { left: `${getXPct(dotMark.xRatio)}%`, top: getY(dotMark.value, ticks) };
  return (
    <>
      {/* Path data has no percentages, so the viewBox stretches 100 units to the plot's width. */}
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 100 ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.3} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${linePath} V${PLOT_BOTTOM} H${getXPct(0)} Z`} fill={`url(#${gradientId})`} />
        <Path
          d={linePath}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      <View style={[styles.dot, dotPosition, { backgroundColor: color }]} />
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
});
