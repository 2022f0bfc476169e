// The labels are not SVG text, which would ignore the system text size.

import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { textStyles } from '@/shared/theme/textStyles';
import { space } from '@/shared/theme/tokens';

import { getXPct, getY, PLOT_BOTTOM } from './chartLayout';

const CENTERED_LABEL_WIDTH = 24;

function getDateLabelPosition(xRatio) {
  if (xRatio === 0) return { left: 0 };
  if (xRatio === 1) return { right: 0 };
  return [styles.centeredLabel, { left: `${getXPct(xRatio)}%` }];
}

/** Each of `labels` is `{ xRatio, text, color? }`. */
export function DateLabels({ labels }) {
  return labels.map(({ xRatio, text, color }) => (
    <AppText
      key={xRatio}
      variant="monoSmall"
      color={color}
      style={[styles.dateLabel, getDateLabelPosition(xRatio)]}
    >
      {text}
    </AppText>
  ));
}

export function ValueLabels({ ticks, formatTick }) {
  return ticks.map((tick) => (
    <AppText key={tick} variant="monoSmall" style={[styles.valueLabel, { top: getY(tick, ticks) }]}>
      {formatTick(tick)}
    </AppText>
  ));
}

const styles = StyleSheet.create({
  dateLabel: { position: 'absolute', top: PLOT_BOTTOM + space.small },
  centeredLabel: {
    width: CENTERED_LABEL_WIDTH,
    marginLeft: -CENTERED_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
  valueLabel: { position: 'absolute', right: 0, marginTop: -textStyles.monoSmall.lineHeight / 2 },
});
