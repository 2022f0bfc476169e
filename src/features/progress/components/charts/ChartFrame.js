import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { findNearestMark } from '@/domain/progress/chartAxis';
import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { useServices } from '@/shared/hooks/useServices';
import { colors } from '@/shared/theme/tokens';

import { ChartCallout } from './ChartCallout';
import { ChartLabels } from './ChartLabels';
import { CALLOUT_MIDDLE, CHART_HEIGHT, createChartScale, PLOT_BOTTOM } from './chartScale';

function ChartGrid({ scale, ticks, selectedMark }) {
  return (
    <Svg width={scale.width} height={CHART_HEIGHT}>
      {ticks.map(scale.getY).map((y) => (
        <Line key={y} x1={0} x2={scale.plotWidth} y1={y} y2={y} stroke={colors.outline} />
      ))}
      {selectedMark && (
        <Line
          x1={scale.getX(selectedMark.xRatio)}
          x2={scale.getX(selectedMark.xRatio)}
          y1={CALLOUT_MIDDLE}
          y2={scale.getY(selectedMark.value)}
          stroke={colors.textLabel}
        />
      )}
    </Svg>
  );
}

/** Grows `children` from the baseline when it mounts. */
function AnimatedPlot({ width, children }) {
  const progress = useAnimatedNumber(1, { useNativeDriver: true });
  return (
    <Animated.View style={[styles.plot, { opacity: progress, transform: [{ scaleY: progress }] }]}>
      <Svg width={width} height={CHART_HEIGHT}>
        {children}
      </Svg>
    </Animated.View>
  );
}

/**
 * The axes, tap handling and animation of a chart. `children(scale)` returns its SVG shapes.
 *
 * A mark is `{ xRatio, value }`, with xRatio from 0 to 1 across the plot; selectedMark also has the
 * dateText and valueText of its callout. A tap anywhere selects the nearest mark, because a month's
 * bars are narrower than a finger. `overlay` shows while no mark is selected.
 */
export function ChartFrame({
  summary,
  ticks,
  formatTick,
  xLabels,
  marks,
  selectedMark,
  onSelectMark,
  overlay,
  children: renderShapes,
}) {
  const { haptics } = useServices().platform;
  const [{ width }, handleLayout] = useLayoutSize();
  const scale = createChartScale(width, ticks);

  function handleRelease({ nativeEvent }) {
    haptics.playEffect('tap');
    onSelectMark(findNearestMark(marks, scale.getXRatio(nativeEvent.locationX)));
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
      {width > 0 && (
        <View style={styles.layers}>
          <ChartGrid scale={scale} ticks={ticks} selectedMark={selectedMark} />
          <AnimatedPlot width={width}>{renderShapes(scale)}</AnimatedPlot>
          <ChartLabels scale={scale} ticks={ticks} formatTick={formatTick} xLabels={xLabels} />
          {selectedMark ? <ChartCallout mark={selectedMark} scale={scale} /> : overlay}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT },
  // The frame is then the target of every touch, so locationX is relative to it.
  layers: { flex: 1, pointerEvents: 'none' },
  plot: { position: 'absolute', inset: 0, transformOrigin: [0, PLOT_BOTTOM, 0] },
});
