import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { countDaysBetween, DAYS_PER_WEEK, parseLocalDate, toLocalDate } from '@/domain/calendar';
import { getEarliestTargetDate, TYPICAL_TRAINING_WEEKS } from '@/domain/goal/goalLimits';
import { calculateGoalPace } from '@/domain/goal/goalPace';
import { RACE_DISTANCES_M } from '@/domain/raceDistances';
import { ChoiceChips } from '@/shared/components/ChoiceChips';
import { ChoiceField } from '@/shared/components/form/ChoiceField';
import { DateField } from '@/shared/components/form/DateField';
import { MultipartField } from '@/shared/components/form/MultipartField';
import { useToday } from '@/shared/hooks/useToday';
import { space } from '@/shared/theme/tokens';
import { formatTargetTime } from '@/shared/utils/formatGoal';
import { formatDuration, formatPace, formatSpeed } from '@/shared/utils/formatQuantity';
import { formatRaceName } from '@/shared/utils/formatWorkout';

import { validateCustomTime, validateTargetDate } from './goalRules';
import { GoalSummary } from './GoalSummary';
import { CUSTOM_PRESET_INDEX, getPresetTimesSec, parseGoalValues } from './goalValues';

const GOAL_DISTANCES_M = [RACE_DISTANCES_M.half, RACE_DISTANCES_M.full];

function RaceSummary({ goal, units }) {
  const { t } = useTranslation();
  const race = { distanceM: goal.raceDistanceM, durationSec: goal.targetTimeSec };
  const { speedKmh, treadmillSpeedKmh } = calculateGoalPace(race, units);
  return (
    <GoalSummary
      description={t('profile.goal.raceSummary', { time: formatDuration(goal.targetTimeSec) })}
      metrics={[
        { label: t('profile.goal.pace'), ...formatPace(speedKmh, units) },
        { label: t('profile.goal.treadmillSpeed'), ...formatSpeed(treadmillSpeedKmh, units) },
      ]}
    />
  );
}

export function RaceGoalFields({ control, units, storedGoal }) {
  const { t } = useTranslation();
  const today = useToday();
  const values = useWatch({ control });
  const isCustomTime = values.presetIndex === CUSTOM_PRESET_INDEX;
  const hasValidTime = !isCustomTime || validateCustomTime(values.customTime, values) === true;
  const presetOptions = getPresetTimesSec(values.raceDistanceM).map((timeSec, presetIndex) => ({
    value: presetIndex,
    label: t('profile.goal.preset', { time: formatTargetTime(timeSec) }),
  }));

  // The stored date stays valid, so that the target time can be changed until race day.
  const isNewDate = (date) => date !== null && toLocalDate(date) !== storedGoal?.targetDate;

  function validateRaceDate(date) {
    return !isNewDate(date) || validateTargetDate({ targetDate: toLocalDate(date), today, units });
  }

  function formatRaceDateHint({ raceDate, raceDistanceM }) {
    if (!isNewDate(raceDate)) return t('profile.goal.raceDateHint');
    const weekCount = Math.round(countDaysBetween(today, toLocalDate(raceDate)) / DAYS_PER_WEEK);
    const typicalWeekCount = TYPICAL_TRAINING_WEEKS[raceDistanceM];
    return weekCount < typicalWeekCount
      ? t('profile.goal.raceDateWarning', { weekCount, typicalWeekCount })
      : t('profile.goal.raceDateHint');
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="raceDistanceM"
        deps="customTime"
        label={t('profile.goal.distance')}
        options={GOAL_DISTANCES_M.map((value) => ({ value, label: formatRaceName(value) }))}
      />
      <ChoiceField
        control={control}
        name="presetIndex"
        label={t('profile.goal.targetTime')}
        selector={ChoiceChips}
        chipStyle={styles.presetChip}
        options={[
          ...presetOptions,
          { value: CUSTOM_PRESET_INDEX, label: t('profile.goal.custom') },
        ]}
      />
      {isCustomTime && (
        <MultipartField
          control={control}
          name="customTime"
          label={t('profile.goal.customTime')}
          partNames={['hours', 'minutes', 'seconds']}
          validate={validateCustomTime}
        />
      )}
      {hasValidTime && <RaceSummary goal={parseGoalValues(values, units)} units={units} />}
      <DateField
        control={control}
        name="raceDate"
        isOptional
        label={t('profile.goal.raceDate')}
        hint={formatRaceDateHint(values)}
        minimumDate={parseLocalDate(getEarliestTargetDate(today))}
        validate={validateRaceDate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  presetChip: { paddingHorizontal: space.small },
});
