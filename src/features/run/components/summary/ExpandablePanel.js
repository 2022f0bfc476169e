import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { LabelRow } from '@/shared/components/LabelRow';
import { Panel } from '@/shared/components/Panel';
import { space } from '@/shared/theme/tokens';

// Fewer rows take less space than the button that would reveal them.
const MIN_HIDDEN_ROW_COUNT = 3;

/** A panel that shows the first collapsedRowCount of its `rows` until it is expanded. */
export function ExpandablePanel({ title, unit, header, rows, collapsedRowCount }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isExpandable = rows.length - collapsedRowCount >= MIN_HIDDEN_ROW_COUNT;
  const buttonLabel = isExpanded
    ? t('summary.showFewer')
    : t('summary.showAll', { rowCount: rows.length });

  return (
    <Panel style={styles.panel}>
      <LabelRow label={title}>{unit && <AppText variant="mono">{unit}</AppText>}</LabelRow>
      {header}
      {isExpandable && !isExpanded ? rows.slice(0, collapsedRowCount) : rows}
      {isExpandable && (
        <ActionButton
          variant="text"
          size="minimum"
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={buttonLabel}
          accessibilityLabel={`${title}: ${buttonLabel}`}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.button}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.stack },
  button: { marginTop: -space.tiny, marginBottom: -space.small },
});
