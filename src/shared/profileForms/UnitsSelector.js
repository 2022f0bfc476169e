import { useTranslation } from 'react-i18next';

import { OptionTabs } from '@/shared/components/OptionTabs';

const UNITS = ['km', 'mi'];

export function UnitsSelector({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <OptionTabs
      label={t('profile.units.label')}
      options={UNITS.map((units) => ({ value: units, label: t(`profile.units.${units}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
