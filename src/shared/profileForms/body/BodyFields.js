import { useTranslation } from 'react-i18next';

import { SEXES } from '@/domain/profileLimits';
import { getChipColumnStyle } from '@/shared/components/ChoiceChip';
import { ChoiceChips } from '@/shared/components/ChoiceChips';
import { ChoiceField } from '@/shared/components/form/ChoiceField';
import { MultipartField } from '@/shared/components/form/MultipartField';
import { NumberField } from '@/shared/components/form/NumberField';
import { useToday } from '@/shared/hooks/useToday';
import { getUnitLabel } from '@/shared/utils/formatQuantity';
import { createChoiceRule, createWeightRule } from '@/shared/utils/validateInput';

import { createBirthYearRule, createHeightRule } from './bodyRules';

function HeightField({ control, units }) {
  const { t } = useTranslation();
  const fieldProps = {
    control,
    name: 'height',
    label: t('profile.body.height'),
    validate: createHeightRule(units),
  };
  return units === 'mi' ? (
    <MultipartField {...fieldProps} partNames={['feet', 'inches']} />
  ) : (
    <NumberField {...fieldProps} unit={t('units.centimetres')} />
  );
}

/** `control` belongs to a form with the values of bodyValues.js. */
export function BodyFields({ control, units, weightHint }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <NumberField
        control={control}
        name="weight"
        label={t('profile.body.weight')}
        hint={weightHint}
        unit={getUnitLabel('weight', units)}
        validate={createWeightRule(units)}
      />
      <HeightField control={control} units={units} />
      <NumberField
        control={control}
        name="birthYear"
        isInteger
        label={t('profile.body.birthYear')}
        placeholder={t('profile.body.birthYearPlaceholder')}
        validate={createBirthYearRule(today)}
      />
      <ChoiceField
        control={control}
        name="sex"
        label={t('profile.body.sex')}
        hint={t('profile.body.sexHint')}
        selector={ChoiceChips}
        chipStyle={getChipColumnStyle(SEXES.length)}
        options={SEXES.map((sex) => ({ value: sex, label: t(`profile.body.sexes.${sex}`) }))}
        validate={createChoiceRule(t('profile.body.sexRequired'))}
      />
    </>
  );
}
