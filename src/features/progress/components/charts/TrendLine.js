import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '@/shared/theme/tokens';

import { PLOT_BOTTOM } from './chartScale';

/** The line through `marks`, the fading area under it, and a dot on dotMark. */
export function TrendLine({ marks, dotMark, scale, color }) {
  const gradientId = useId();
  const coordinates = marks.map((mark) => `${scale.getX(mark.xRatio)} ${scale.getY(mark.value)}`);
  const linePath = `M${coordinates.join(' L')}`;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.3} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${linePath} V${PLOT_BOTTOM} H${scale.getX(0)} Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={scale.getX(dotMark.xRatio)}
        cy={scale.getY(dotMark.value)}
        r={6}
        fill={color}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </>
  );
}
