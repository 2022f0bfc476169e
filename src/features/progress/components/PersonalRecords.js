import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Metric } from '@/shared/components/Metric';
import { Panel } from '@/shared/components/Panel';
import { PlaceholderPanel } from '@/shared/components/PlaceholderPanel';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { colors, iconSizes, radii, space } from '@/shared/theme/tokens';
import { formatRecord } from '@/shared/utils/formatRecord';

import { formatShortDate } from '../utils/formatProgress';

function RecordTile({ record }) {
  const navigation = useNavigation();
  const { units } = useProfile();
  const today = useToday();
  const { title, value, unit, text } = formatRecord(record, units);
  const dateText = formatShortDate(record.localDate, today);
  return (
    <Panel
      aria-label={`${title}, ${text}, ${dateText}`}
      onPress={() => navigation.navigate('RunSummary', { runId: record.runId })}
      style={styles.tile}
    >
      <AppText variant="caption" style={styles.title}>
        {title}
      </AppText>
      <Metric value={value} unit={unit} />
      <View style={styles.dateRow}>
        <Trophy color={colors.caution} size={iconSizes.small} />
        <AppText variant="monoSmall">{dateText}</AppText>
      </View>
    </Panel>
  );
}

export function PersonalRecords({ records }) {
  const { t } = useTranslation();
  if (records.length === 0) {
    return (
      <PlaceholderPanel
        icon={Trophy}
        title={t('progress.records.emptyTitle')}
        description={t('progress.records.prompt')}
      />
    );
  }
  return (
    <View style={styles.grid}>
      {records.map((record) => (
        <RecordTile key={record.name} record={record} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.stack },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.tiny / 2,
    padding: space.medium,
    paddingRight: space.tiny,
    borderRadius: radii.row,
  },
  // Aligns the figures of two tiles when only one title wraps.
  title: { flexGrow: 1 },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: space.tiny },
});
