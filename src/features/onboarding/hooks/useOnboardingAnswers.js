import { createContext, use, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useToday } from '@/shared/hooks/useToday';
import { convertBodyValues, createBlankBodyValues } from '@/shared/profileForms/body/bodyValues';
import { BLANK_FITNESS_VALUES } from '@/shared/profileForms/fitness/fitnessValues';
import { convertGoalValues, createBlankGoalValues } from '@/shared/profileForms/goal/goalValues';
import { useGoalForm } from '@/shared/profileForms/goal/useGoalForm';

const DEFAULT_UNITS = 'km';

const OnboardingAnswersContext = createContext(null);

/** Holds the forms above the steps, so that a step keeps its text when Back unmounts it. */
export function OnboardingAnswersProvider({ children }) {
  const [units, setUnits] = useState(DEFAULT_UNITS);
  const bodyForm = useForm({ defaultValues: createBlankBodyValues(DEFAULT_UNITS) });
  const fitnessForm = useForm({ defaultValues: BLANK_FITNESS_VALUES });
  const goalForm = useGoalForm(createBlankGoalValues(useToday()));

  /** Converts what was already typed, so that 70 kg becomes 154.3 lb and not 70 lb. */
  function changeUnits(newUnits) {
    if (newUnits === units) return;
    const conversion = { fromUnits: units, toUnits: newUnits };
    bodyForm.reset(convertBodyValues(bodyForm.getValues(), conversion));
    goalForm.reset(convertGoalValues(goalForm.getValues(), conversion));
    setUnits(newUnits);
  }

  return (
    <OnboardingAnswersContext value={{ units, changeUnits, bodyForm, fitnessForm, goalForm }}>
      {children}
    </OnboardingAnswersContext>
  );
}

export function useOnboardingAnswers() {
  return use(OnboardingAnswersContext);
}
