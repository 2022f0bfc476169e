import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { LabelRow } from '@/shared/components/LabelRow';
import { Panel } from '@/shared/components/Panel';
import { colors, space } from '@/shared/theme/tokens';

import { CalorieGauge } from './CalorieGauge';

const PERIOD_COLORS = { today: colors.brand, week: colors.caution, month: colors.highlight };

export function CaloriesPanel({ gauges, isRaceDay }) {
  const { t } = useTranslation();
  const dayLabel = isRaceDay ? t('home.raceDay.label') : t('home.restDay.title');
  return (
    <Panel>
      <LabelRow label={t('home.calories.label')}>
        <AppText variant="mono">{t('units.kcal')}</AppText>
      </LabelRow>
      <View style={styles.row}>
        {Object.entries(PERIOD_COLORS).map(([period, color]) => (
          <CalorieGauge
            key={period}
            label={t(`home.calories.periods.${period}`)}
            color={color}
            noTargetLabel={period === 'today' ? dayLabel : t('home.calories.noTarget')}
            {...gauges[period]}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.small },
});
