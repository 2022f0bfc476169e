import { useTranslation } from 'react-i18next';

import { MultipartField } from '@/shared/components/form/MultipartField';

import { createRunDurationRule } from '../../utils/runEntryRules';

/** The form's `duration`, from limitsSec.min to limitsSec.max. */
export function RunDurationField({ limitsSec, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <MultipartField
      name="duration"
      label={t('summary.duration')}
      partNames={['hours', 'minutes', 'seconds']}
      validate={createRunDurationRule(limitsSec)}
      {...fieldProps}
    />
  );
}
