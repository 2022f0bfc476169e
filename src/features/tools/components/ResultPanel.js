import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { LabelRow } from '@/shared/components/LabelRow';
import { Metric } from '@/shared/components/Metric';
import { Panel } from '@/shared/components/Panel';
import { colors, iconSizes, space } from '@/shared/theme/tokens';

import { ResultSentence } from './ResultSentence';

/**
 * The answer of a calculator, placed above its fields so that the keyboard cannot cover it.
 * `result` is `{ quantity, sentence }`, or null while an input is invalid, which shows `prompt`.
 */
export function ResultPanel({ icon: Icon, color, label, result, prompt }) {
  const { t } = useTranslation();
  return (
    <Panel accessible aria-live="polite" accent={color} style={styles.panel}>
      <LabelRow label={label} color={color}>
        <Icon color={color} size={iconSizes.medium} />
      </LabelRow>
      {result ? (
        <>
          <Metric variant="figureHuge" {...result.quantity} />
          <ResultSentence {...result.sentence} />
        </>
      ) : (
        <>
          <Metric variant="figureHuge" value={t('tools.noResult')} color={colors.textLabel} />
          <AppText variant="note">{prompt}</AppText>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.tiny / 2 },
});
