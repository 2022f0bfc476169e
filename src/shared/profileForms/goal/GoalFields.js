import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/shared/components/form/ChoiceField';
import { createChoiceRule } from '@/shared/utils/validateInput';

import { GoalKindCards } from './GoalKindCards';
import { RaceGoalFields } from './RaceGoalFields';
import { WeightGoalFields } from './WeightGoalFields';

/**
 * @param {object} props
 * @param {object} props.control Belongs to a form from useGoalForm.
 * @param {{ weightKg: number, heightCm: number }} props.body
 * @param {object|null} [props.storedGoal] The goal being edited. A weight goal has remainingLossKg.
 */
export function GoalFields({ control, units, body, storedGoal }) {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'kind' });
  const kindProps = { control, units, storedGoal: storedGoal?.kind === kind ? storedGoal : null };
  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        hint={kind === null && t('profile.goal.kindHint')}
        selector={GoalKindCards}
        validate={createChoiceRule(t('profile.goal.kindRequired'))}
      />
      {kind === 'weight' && <WeightGoalFields {...kindProps} body={body} />}
      {kind === 'race' && <RaceGoalFields {...kindProps} />}
    </>
  );
}
