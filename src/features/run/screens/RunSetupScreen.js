import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { TopBar } from '@/shared/components/TopBar';

import { RunSetupForm } from '../components/setup/RunSetupForm';
import { StackRedirect } from '../components/StackRedirect';
import { useHasLiveRun } from '../hooks/useLiveRun';
import { useRunSetupData } from '../hooks/useRunSetupData';

export function RunSetupScreen({ navigation, route }) {
  const { t } = useTranslation();
  const hasLiveRun = useHasLiveRun();
  const query = useRunSetupData(route.params?.workoutId);
  const topBar = <TopBar backIcon={X} backLabel={t('common.close')} onBack={navigation.goBack} />;

  return (
    <>
      {hasLiveRun && <StackRedirect route={{ name: 'LiveRun' }} />}
      {query.isSuccess ? (
        <RunSetupForm topBar={topBar} {...query.data} />
      ) : (
        <Screen topBar={topBar}>
          <QueryContent query={query} />
        </Screen>
      )}
    </>
  );
}
