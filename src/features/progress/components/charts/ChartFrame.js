import { useRef } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { findNearestMark } from '@/domain/progress/chartAxis';
import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { useServices } from '@/shared/hooks/useServices';
import { colors } from '@/shared/theme/tokens';

import { DateLabels, ValueLabels } from './AxisLabels';
import { ChartCallout } from './ChartCallout';
import {
  CALLOUT_MIDDLE,
  CHART_HEIGHT,
  getTouchXRatio,
  getXPct,
  getY,
  PLOT_BOTTOM,
  VALUE_AXIS_WIDTH,
} from './chartLayout';

function ChartGrid({ ticks, selectedMark }) {
  const lineYs = ticks.map((tick) => getY(tick, ticks));
  const markX = selectedMark && `${getXPct(selectedMark.xRatio)}%`;
  return (
    <Svg width="100%" height="100%">
      {lineYs.map((y) => (
        <Line key={y} x2="100%" y1={y} y2={y} stroke={colors.outline} />
      ))}
      {selectedMark && (
        <Line
          x1={markX}
          x2={markX}
          y1={CALLOUT_MIDDLE}
          y2={getY(selectedMark.value, ticks)}
          stroke={colors.textLabel}
        />
      )}
    </Svg>
  );
}

/**
 * The axes and tap handling of a chart. `children` fill the plot and grow from its baseline.
 *
 * A mark is `{ xRatio, value }`, with xRatio from 0 to 1 across the plot; selectedMark also has the
 * dateText and valueText of its callout. A tap anywhere selects the nearest mark, because a month's
 * bars are narrower than a finger. `overlay` shows while no mark is selected.
 */
export function ChartFrame({
  summary,
  ticks,
  formatTick,
  dateLabels,
  marks,
  selectedMark,
  onSelectMark,
  overlay,
  children,
}) {
  const { haptics } = useServices().platform;
  const scaleY = useAnimatedNumber(1, { useNativeDriver: true });
  // Only a tap needs the width, so a layout event causes no render.
  const widthRef = useRef(0);

  function handleLayout({ nativeEvent }) {
    widthRef.current = nativeEvent.layout.width;
  }

  function handleRelease({ nativeEvent }) {
    haptics.playEffect('tap');
    onSelectMark(findNearestMark(marks, getTouchXRatio(nativeEvent.locationX, widthRef.current)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => marks.length > 0}
      onResponderRelease={handleRelease}
      style={styles.frame}
    >
      <View style={styles.plot}>
        <ChartGrid ticks={ticks} selectedMark={selectedMark} />
        <Animated.View style={[styles.shapes, { opacity: scaleY, transform: [{ scaleY }] }]}>
          {children}
        </Animated.View>
        <DateLabels labels={dateLabels} />
        {selectedMark ? <ChartCallout mark={selectedMark} /> : overlay}
      </View>
      <ValueLabels ticks={ticks} formatTick={formatTick} />
    </View>
  );
}

const styles = StyleSheet.create({
  // With 'box-only' the frame is the target of every touch, so locationX is relative to it.
  frame: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  plot: { flex: 1, marginRight: VALUE_AXIS_WIDTH },
  shapes: { position: 'absolute', inset: 0, transformOrigin: [0, PLOT_BOTTOM, 0] },
});
