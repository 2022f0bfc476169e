import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, DAYS_PER_WEEK, parseLocalDate } from '@/domain/calendar';
import { getEarliestTargetDate } from '@/domain/goal/goalLimits';
import { DateField } from '@/shared/components/form/DateField';
import { NumberField } from '@/shared/components/form/NumberField';
import { useToday } from '@/shared/hooks/useToday';
import { formatWeightLoss } from '@/shared/utils/formatGoal';
import { formatWeight, getUnitLabel } from '@/shared/utils/formatQuantity';

import { GoalSummary } from './GoalSummary';
import { parseGoalValues } from './goalValues';
import { createWeightGoalRules } from './weightGoalRules';

function WeightSummary({ goal, weightKg, units }) {
  const { t } = useTranslation();
  const weekCount = countDaysBetween(useToday(), goal.targetDate) / DAYS_PER_WEEK;
  return (
    <GoalSummary
      description={t('profile.goal.weightSummary', { weekCount: Math.round(weekCount) })}
      metrics={[
        {
          label: t('profile.goal.weeklyLoss'),
          ...formatWeight(goal.targetLossKg / weekCount, units),
        },
        {
          label: t('profile.goal.targetWeight'),
          ...formatWeight(weightKg - goal.targetLossKg, units),
        },
      ]}
    />
  );
}

export function WeightGoalFields({ control, units, body, storedGoal }) {
  const { t } = useTranslation();
  const today = useToday();
  const values = useWatch({ control });
  const rules = createWeightGoalRules({ body, storedGoal, units, today });
  const isValidNewGoal =
    !rules.keepsProgress(values) &&
    rules.validateLoss(values.targetLoss, values) === true &&
    rules.validateDate(values.targetDate, values) === true;
  const storedLoss = storedGoal && formatWeightLoss(storedGoal.targetLossKg, units);

  return (
    <>
      <NumberField
        control={control}
        name="targetLoss"
        deps="targetDate"
        label={t('profile.goal.targetLoss')}
        hint={storedLoss && t('profile.goal.progressHint', { loss: storedLoss })}
        unit={getUnitLabel('weight', units)}
        validate={rules.validateLoss}
      />
      <DateField
        control={control}
        name="targetDate"
        label={t('profile.goal.targetDate')}
        minimumDate={parseLocalDate(getEarliestTargetDate(today))}
        validate={rules.validateDate}
      />
      {isValidNewGoal && (
        <WeightSummary
          goal={parseGoalValues(values, units)}
          weightKg={body.weightKg}
          units={units}
        />
      )}
    </>
  );
}
