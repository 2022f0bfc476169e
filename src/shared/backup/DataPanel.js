import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListPanel } from '@/shared/components/ListPanel';
import { ListRow } from '@/shared/components/ListRow';
import { useServices } from '@/shared/hooks/useServices';
import { colors } from '@/shared/theme/tokens';

import { StepSheet } from './components/StepSheet';
import { useBackupFlow } from './hooks/useBackupFlow';
import { useDeleteFlow } from './hooks/useDeleteFlow';
import { useRestoreFlow } from './hooks/useRestoreFlow';
import { useStepSheet } from './hooks/useStepSheet';

/** The rows of Settings that back up, restore and delete all data. */
export function DataPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder } = useServices();
  const hasUnfinishedRun = useStore(recorder.store, ({ run }) => run !== null);
  const sheet = useStepSheet();
  const startBackup = useBackupFlow(sheet);
  const startDelete = useDeleteFlow(sheet, { hasUnfinishedRun, onBackUp: startBackup });
  const startRestore = useRestoreFlow(sheet, {
    // Remounts the tabs, whose selected weeks and prefilled values belong to the replaced data.
    onRestore: () => navigation.reset({ routes: [{ name: 'Tabs' }] }),
  });

  return (
    <>
      <ListPanel>
        <ListRow icon={Upload} title={t('backup.rows.backUp')} onPress={startBackup} />
        <ListRow
          icon={Download}
          title={t('backup.rows.restore')}
          description={hasUnfinishedRun && t('backup.rows.restoreUnavailable')}
          isDisabled={hasUnfinishedRun}
          onPress={startRestore}
        />
        <ListRow
          icon={Trash}
          title={t('backup.rows.deleteAll')}
          color={colors.destructive}
          onPress={startDelete}
        />
      </ListPanel>
      <StepSheet sheet={sheet} />
    </>
  );
}
