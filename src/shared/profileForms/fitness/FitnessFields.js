import { useTranslation } from 'react-i18next';

import { MAX_RUNS_PER_WEEK } from '@/domain/profileLimits';
import { getChipColumnStyle } from '@/shared/components/ChoiceChip';
import { ChoiceChips } from '@/shared/components/ChoiceChips';
import { ChoiceField } from '@/shared/components/form/ChoiceField';
import { MultipartField } from '@/shared/components/form/MultipartField';
import { NumberField } from '@/shared/components/form/NumberField';
import { createChoiceRule } from '@/shared/utils/validateInput';

import { createLongestRunRule, createRecent5kRule } from './fitnessRules';

const RUN_COUNT_OPTIONS = Array.from({ length: MAX_RUNS_PER_WEEK + 1 }, (_, runCount) => ({
  value: runCount,
  label: String(runCount),
}));

/** `control` belongs to a form with the values of fitnessValues.js. */
export function FitnessFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <NumberField
        control={control}
        name="longestRun"
        isInteger
        label={t('profile.fitness.longestRun')}
        hint={t('profile.fitness.longestRunHint')}
        unit={t('units.minutes')}
        validate={createLongestRunRule()}
      />
      <ChoiceField
        control={control}
        name="runsPerWeek"
        label={t('profile.fitness.runsPerWeek')}
        selector={ChoiceChips}
        options={RUN_COUNT_OPTIONS}
        chipStyle={getChipColumnStyle(RUN_COUNT_OPTIONS.length / 2)}
        validate={createChoiceRule(t('profile.fitness.runsPerWeekRequired'))}
      />
      <MultipartField
        control={control}
        name="recent5k"
        label={t('profile.fitness.recent5k')}
        hint={t('profile.fitness.recent5kHint')}
        partNames={['minutes', 'seconds']}
        validate={createRecent5kRule()}
      />
    </>
  );
}
