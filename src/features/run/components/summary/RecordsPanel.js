import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { LabelRow } from '@/shared/components/LabelRow';
import { Metric } from '@/shared/components/Metric';
import { Panel } from '@/shared/components/Panel';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors, iconSizes } from '@/shared/theme/tokens';
import { formatRecord } from '@/shared/utils/formatRecord';

import { SummaryRow } from './SummaryRow';

function RecordRow({ record }) {
  const { units } = useProfile();
  const { title, ...quantity } = formatRecord(record, units);
  return (
    <SummaryRow label={`${title}: ${quantity.text}`}>
      <AppText variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      <Metric {...quantity} />
    </SummaryRow>
  );
}

export function RecordsPanel({ records, isNew }) {
  const { t } = useTranslation();
  const titleKey = isNew ? 'summary.records.newTitle' : 'summary.records.title';
  return (
    <Panel accent={colors.caution}>
      <LabelRow label={t(titleKey, { count: records.length })} color={colors.caution}>
        <Trophy color={colors.caution} size={iconSizes.medium} />
      </LabelRow>
      {records.map((record) => (
        <RecordRow key={record.name} record={record} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
