import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/shared/components/ActionButton';

import { StepSheet } from './components/StepSheet';
import { useRestoreFlow } from './hooks/useRestoreFlow';
import { useStepSheet } from './hooks/useStepSheet';

/** For onboarding. A restore adds the profile, which makes the navigator show the tabs. */
export function RestoreButton() {
  const { t } = useTranslation();
  const sheet = useStepSheet();
  const startRestore = useRestoreFlow(sheet);
  return (
    <>
      <ActionButton
        variant="text"
        size="minimum"
        label={t('backup.restoreButton')}
        onPress={startRestore}
      />
      <StepSheet sheet={sheet} />
    </>
  );
}
