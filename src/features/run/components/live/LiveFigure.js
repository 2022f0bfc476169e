import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Metric } from '@/shared/components/Metric';
import { colors } from '@/shared/theme/tokens';

import { useIsRunPaused, useLiveRun } from '../../hooks/useLiveRun';

/** Re-renders only when the text that `formatValue(run)` returns changes. */
export function LiveFigure({
  describeValue,
  formatValue,
  label,
  unit,
  variant,
  style,
  labelStyle,
}) {
  const value = useLiveRun(formatValue);
  const color = useIsRunPaused() ? colors.textLabel : colors.textPrimary;
  return (
    <View accessible aria-label={describeValue(value)} style={style}>
      <Metric align="center" variant={variant} color={color} value={value} unit={unit} />
      {label && (
        <AppText variant="label" align="center" style={labelStyle}>
          {label}
        </AppText>
      )}
    </View>
  );
}
