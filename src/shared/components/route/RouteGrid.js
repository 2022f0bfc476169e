import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { splitIntoPolylines } from '@/domain/route';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { colors } from '@/shared/theme/tokens';

import { fitRoute } from './fitRoute';

const CELL_SIZE = 30;
const PADDING_RATIO = 0.12;

/** Returns the offsets of the grid lines along one side, with equal margins at both ends. */
function getLineOffsets(sideLength) {
  const lineCount = Math.floor(sideLength / CELL_SIZE);
  const margin = (sideLength - (lineCount - 1) * CELL_SIZE) / 2;
  return Array.from({ length: lineCount }, (_, lineIndex) => margin + lineIndex * CELL_SIZE);
}

function buildGridPath({ width, height }) {
  const verticalLines = getLineOffsets(width).map((x) => `M${x} 0V${height}`);
  const horizontalLines = getLineOffsets(height).map((y) => `M0 ${y}H${width}`);
  return [...verticalLines, ...horizontalLines].join('');
}

function buildRoutePath(points) {
  const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return splitIntoPolylines(points)
    .map((polyline) => `M${polyline.map(formatPoint).join('L')}`)
    .join('');
}

function RouteLine({ route, size }) {
  const padding = Math.min(size.width, size.height) * PADDING_RATIO;
  const points = fitRoute(route, { ...size, padding });
  const path = buildRoutePath(points);
  const [start] = points;
  const end = points.at(-1);
  return (
    <>
      <G fill="none" stroke={colors.brand} strokeLinecap="round" strokeLinejoin="round">
        <Path d={path} strokeWidth={11} strokeOpacity={0.18} />
        <Path d={path} strokeWidth={3.5} />
      </G>
      <G strokeWidth={3}>
        <Circle cx={start.x} cy={start.y} r={7.5} fill={colors.positive} stroke={colors.surface} />
        <Circle cx={end.x} cy={end.y} r={6.5} fill={colors.textPrimary} stroke={colors.brand} />
      </G>
    </>
  );
}

/** Covers its parent with the route on a blank grid, which needs no map tiles. */
export function RouteGrid({ route }) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.cover}>
      {size.width > 0 && (
        <Svg width={size.width} height={size.height}>
          <Path d={buildGridPath(size)} stroke={colors.outline} strokeOpacity={0.6} />
          {route.length > 0 && <RouteLine route={route} size={size} />}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
});
