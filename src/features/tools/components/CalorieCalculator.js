import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_RUNNING_SPEED_KMH } from '@/domain/calories';
import { AppText } from '@/shared/components/AppText';
import { NumberField } from '@/shared/components/form/NumberField';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors, space } from '@/shared/theme/tokens';
import { formatCalories, formatSpeed, getUnitLabel } from '@/shared/utils/formatQuantity';

import { ResultPanel } from './ResultPanel';
import { useCalorieForm } from '../hooks/useCalorieForm';

function formatResult({ totalKcal, aboveRestingKcal }) {
  return {
    quantity: formatCalories(totalKcal),
    sentence: {
      textKey: 'tools.calories.aboveResting',
      values: { calories: formatCalories(aboveRestingKcal).text },
    },
  };
}

export function CalorieCalculator({ easyKmh }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { control, rules, calories } = useCalorieForm(easyKmh);
  const fields = [
    { name: 'speed', label: t('tools.speed'), unit: getUnitLabel('speed', units) },
    {
      name: 'incline',
      label: t('tools.calories.incline'),
      unit: t('units.percent'),
      isSigned: true,
    },
    { name: 'minutes', label: t('tools.calories.duration'), unit: t('units.minutes') },
    { name: 'weight', label: t('tools.calories.weight'), unit: getUnitLabel('weight', units) },
  ];

  return (
    <>
      <ResultPanel
        icon={Flame}
        color={colors.caution}
        label={t('tools.calories.total')}
        result={calories && formatResult(calories)}
        prompt={t('tools.calories.prompt')}
      />
      <View style={styles.grid}>
        {fields.map((field) => (
          <NumberField
            key={field.name}
            control={control}
            validate={rules[field.name]}
            style={styles.field}
            {...field}
          />
        ))}
      </View>
      <AppText variant="note" color={colors.textLabel} style={styles.footnote}>
        {t('tools.calories.footnote', { speed: formatSpeed(MIN_RUNNING_SPEED_KMH, units).text })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.stack },
  field: { flexGrow: 1, flexBasis: '40%' },
  footnote: { marginTop: space.small },
});
