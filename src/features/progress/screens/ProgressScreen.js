import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';

import { ProgressPanels } from '../components/ProgressPanels';
import { ProgressTitle } from '../components/ProgressTitle';
import { RunHistoryList } from '../components/RunHistoryList';
import { useProgressOverview } from '../hooks/useProgressOverview';
import { useRunPages } from '../hooks/useRunPages';

export function ProgressScreen() {
  const overviewQuery = useProgressOverview();
  const runsQuery = useRunPages();

  return (
    // Once the overview has loaded, the history list does the scrolling.
    <Screen isScrollable={!overviewQuery.isSuccess}>
      {overviewQuery.isError && <ProgressTitle />}
      <QueryContent query={overviewQuery}>
        {(overview) => (
          <RunHistoryList runsQuery={runsQuery}>
            <ProgressTitle totals={overview.lifetimeTotals} />
            <ProgressPanels {...overview} />
          </RunHistoryList>
        )}
      </QueryContent>
    </Screen>
  );
}
