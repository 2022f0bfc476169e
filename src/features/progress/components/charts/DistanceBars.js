import Svg, { Rect } from 'react-native-svg';

import { colors } from '@/shared/theme/tokens';

import { DATA_WIDTH_PCT, getXPct, getY, PLOT_BOTTOM } from './chartLayout';

const BAR_TO_BUCKET_WIDTH_RATIO = 0.68;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 3;
const UNSELECTED_BAR_OPACITY = 0.55;

export function DistanceBars({ marks, selectedMark, ticks, bucketCount }) {
  const widthPct = (DATA_WIDTH_PCT / bucketCount) * BAR_TO_BUCKET_WIDTH_RATIO;
  return (
    <Svg width="100%" height="100%">
      {marks.map((mark) => {
        const height = Math.max(MIN_BAR_HEIGHT, PLOT_BOTTOM - getY(mark.value, ticks));
        return (
          <Rect
            key={mark.xRatio}
            x={`${getXPct(mark.xRatio) - widthPct / 2}%`}
            y={PLOT_BOTTOM - height}
            width={`${widthPct}%`}
            height={height}
            rx={BAR_RADIUS}
            fill={colors.brand}
            fillOpacity={mark === selectedMark ? 1 : UNSELECTED_BAR_OPACITY}
          />
        );
      })}
    </Svg>
  );
}
