import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/shared/components/ActionButton';
import { CenteredMessage } from '@/shared/components/CenteredMessage';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { TopBar } from '@/shared/components/TopBar';

import { DeleteRunButton } from '../components/summary/DeleteRunButton';
import { SummaryContent } from '../components/summary/SummaryContent';
import { useRunSummary } from '../hooks/useRunSummary';

/** isNew marks a run that was just finished or added; it gets Done in place of a back button. */
export function RunSummaryScreen({ navigation, route }) {
  const { runId, isNew = false } = route.params;
  const { t } = useTranslation();
  const summaryQuery = useRunSummary(runId);
  const run = summaryQuery.data?.run;

  function handleLeave() {
    const wasJustFinished = isNew && run?.isRecorded;
    if (wasJustFinished) navigation.popTo('Tabs', { screen: 'Home' });
    else navigation.goBack();
  }

  const deleteButton = run && <DeleteRunButton run={run} onDeleted={handleLeave} />;

  return (
    <Screen
      topBar={!isNew && <TopBar onBack={handleLeave}>{deleteButton}</TopBar>}
      footer={isNew && <ActionButton label={t('common.done')} onPress={handleLeave} />}
    >
      <QueryContent query={summaryQuery}>
        {(summary) =>
          summary ? (
            <SummaryContent summary={summary} isNew={isNew} headingAction={isNew && deleteButton} />
          ) : (
            <CenteredMessage
              icon={SearchX}
              title={t('summary.missing.title')}
              description={t('summary.missing.description')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
