import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/shared/components/QueryScreen';
import { TopBar } from '@/shared/components/TopBar';

import { RunSetupForm } from '../components/setup/RunSetupForm';
import { StackRedirect } from '../components/StackRedirect';
import { useHasLiveRun } from '../hooks/useLiveRun';
import { useRunSetupData } from '../hooks/useRunSetupData';

export function RunSetupScreen({ navigation, route }) {
  const { workoutId, raceGoal } = route.params ?? {};
  const { t } = useTranslation();
  const hasLiveRun = useHasLiveRun();
  const query = useRunSetupData(workoutId);
  const topBar = <TopBar backIcon={X} backLabel={t('common.close')} onBack={navigation.goBack} />;

  return (
    <>
      {hasLiveRun && <StackRedirect route={{ name: 'LiveRun' }} />}
      <QueryScreen query={query} topBar={topBar}>
        {(setupData) => <RunSetupForm topBar={topBar} setupData={{ ...setupData, raceGoal }} />}
      </QueryScreen>
    </>
  );
}
