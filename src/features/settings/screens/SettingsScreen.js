import { useTranslation } from 'react-i18next';

import { DataPanel } from '@/shared/backup/DataPanel';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { PageTitle } from '@/shared/components/PageTitle';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { useProfile } from '@/shared/hooks/useProfile';
import { UnitsSelector } from '@/shared/profileForms/UnitsSelector';

import { AppVersion } from '../components/AppVersion';
import { TrainingPanel } from '../components/TrainingPanel';
import { useTrainingSettings } from '../hooks/useTrainingSettings';
import { useUpdatePreferences } from '../hooks/useUpdatePreferences';

export function SettingsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const trainingQuery = useTrainingSettings();
  const { save } = useUpdatePreferences();

  return (
    <Screen>
      <PageTitle eyebrow={t('settings.eyebrow')} title={t('common.tabs.settings')} />
      <UnitsSelector value={profile.units} onChange={(units) => save({ units })} />
      <GroupHeading>{t('settings.training')}</GroupHeading>
      <QueryContent query={trainingQuery}>
        {({ goal, fitness }) => <TrainingPanel goal={goal} fitness={fitness} />}
      </QueryContent>
      <GroupHeading>{t('settings.yourData')}</GroupHeading>
      <DataPanel />
      <AppVersion />
    </Screen>
  );
}
