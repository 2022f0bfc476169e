import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { LabelRow } from '@/shared/components/LabelRow';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors, fontFamilies, space } from '@/shared/theme/tokens';
import { formatDate } from '@/shared/utils/formatDate';
import { formatDistance } from '@/shared/utils/formatQuantity';

import { PanelSection } from '../SectionedPanel';
import { DayColumn } from './DayColumn';

/** One button for the whole week, because a single day is too narrow for a touch target. */
export function WeekDays({ week, days }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useProfile();
  const actual = formatDistance(week.actualDistanceM, units).value;
  const planned = formatDistance(week.plannedDistanceM, units).text;

  function describeDay({ localDate, state, workoutType, distanceM }) {
    return t(`home.week.daySummaries.${state}`, {
      weekday: formatDate(localDate, 'weekday'),
      workout: workoutType ? t(`workout.types.${workoutType}`) : t('workout.freeRun'),
      distance: formatDistance(distanceM, units).text,
    });
  }

  const dayTexts = days.filter((day) => day.state !== 'rest').map(describeDay);
  return (
    <PanelSection
      aria-label={[t('home.week.summary', { actual, planned }), ...dayTexts].join(' ')}
      accessibilityHint={t('home.week.planHint')}
      onPress={() => navigation.navigate('Plan')}
      style={styles.section}
    >
      <LabelRow label={t('home.week.label')}>
        <AppText variant="mono">
          <AppText variant="mono" style={styles.actualDistance}>
            {actual}
          </AppText>
          {t('home.week.plannedDistance', { planned })}
        </AppText>
      </LabelRow>
      <View style={styles.days}>
        {days.map((day) => (
          <DayColumn key={day.localDate} day={day} />
        ))}
      </View>
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: space.stack },
  actualDistance: { fontFamily: fontFamilies.monoBold, color: colors.textPrimary },
  days: { flexDirection: 'row', gap: space.tiny },
});
