import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { textStyles } from '@/shared/theme/textStyles';
import { space } from '@/shared/theme/tokens';

import { PLOT_BOTTOM } from './chartScale';

const LINE_HEIGHT = textStyles.monoSmall.lineHeight;
const CENTRED_LABEL_WIDTH = 24;

function getXLabelPosition({ xRatio }, scale) {
  if (xRatio === 0) return { left: 0 };
  if (xRatio === 1) return { right: scale.width - scale.plotWidth };
  const left = scale.getX(xRatio) - CENTRED_LABEL_WIDTH / 2;
  return { left, width: CENTRED_LABEL_WIDTH, textAlign: 'center' };
}

/**
 * The labels of both axes; an x label is `{ xRatio, text, color? }`. They are not SVG text, which
 * would ignore the system text size.
 */
export function ChartLabels({ scale, ticks, formatTick, xLabels }) {
  return (
    <>
      {ticks.map((tick) => (
        <AppText
          key={tick}
          variant="monoSmall"
          style={[styles.tickLabel, { top: scale.getY(tick) - LINE_HEIGHT / 2 }]}
        >
          {formatTick(tick)}
        </AppText>
      ))}
      {xLabels.map((xLabel) => (
        <AppText
          key={xLabel.xRatio}
          variant="monoSmall"
          color={xLabel.color}
          style={[styles.xLabel, getXLabelPosition(xLabel, scale)]}
        >
          {xLabel.text}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tickLabel: { position: 'absolute', right: 0 },
  xLabel: { position: 'absolute', top: PLOT_BOTTOM + space.small },
});
