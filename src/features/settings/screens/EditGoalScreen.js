import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/shared/components/QueryScreen';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { useToday } from '@/shared/hooks/useToday';
import { GoalFields } from '@/shared/profileForms/goal/GoalFields';
import {
  createBlankGoalValues,
  findGoalChanges,
  parseGoalValues,
  toGoalValues,
} from '@/shared/profileForms/goal/goalValues';
import { useGoalForm } from '@/shared/profileForms/goal/useGoalForm';

import { EditScreenFrame } from '../components/EditScreenFrame';
import { useEditableGoal } from '../hooks/useEditableGoal';

function GoalEditor({ storedGoal, onSaved }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { units } = profile;
  const today = useToday();
  const { control, handleSubmit } = useGoalForm(
    storedGoal ? toGoalValues(storedGoal, { units, today }) : createBlankGoalValues(today),
  );

  async function saveGoal(services, values) {
    const changes = storedGoal
      ? findGoalChanges(storedGoal, values, { units, today })
      : parseGoalValues(values, units);
    if (Object.keys(changes).length === 0) return;
    await services.goal.changeGoal({ ...storedGoal, ...changes });
    services.showToast(t('settings.goal.saved'));
  }
  const { save, isSaving } = useServiceMutation(saveGoal, { onSuccess: onSaved });

  return (
    <EditScreenFrame
      control={control}
      title={t(storedGoal ? 'settings.goal.title' : 'settings.goal.newTitle')}
      description={t('settings.goal.description')}
      isSaving={isSaving}
      onSave={handleSubmit(save)}
    >
      <GoalFields control={control} units={units} body={profile} storedGoal={storedGoal} />
    </EditScreenFrame>
  );
}

export function EditGoalScreen({ navigation }) {
  const goalQuery = useEditableGoal();
  return (
    <QueryScreen query={goalQuery}>
      {(storedGoal) => <GoalEditor storedGoal={storedGoal} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
