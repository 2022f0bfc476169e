import { getPeriod } from '@/domain/progress/periods';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { useToday } from '@/shared/hooks/useToday';

import { ProgressHeader } from '../components/ProgressHeader';
import { ProgressTitle } from '../components/ProgressTitle';
import { RunHistoryList } from '../components/RunHistoryList';
import { useDistanceChart } from '../hooks/useDistanceChart';
import { INITIAL_PERIOD_KIND } from '../hooks/usePeriodSelection';
import { useProgressOverview } from '../hooks/useProgressOverview';
import { useRunPages } from '../hooks/useRunPages';

export function ProgressScreen() {
  const overviewQuery = useProgressOverview();
  const runsQuery = useRunPages();
  // Loads the initial period with the overview, so that DistancePanel mounts with its data.
  useDistanceChart(getPeriod(INITIAL_PERIOD_KIND, useToday()));

  return (
    // Once the overview has loaded, the history list does the scrolling.
    <Screen isScrollable={overviewQuery.isError}>
      {overviewQuery.isError && <ProgressTitle />}
      <QueryContent query={overviewQuery}>
        {(overview) => (
          <RunHistoryList runsQuery={runsQuery}>
            <ProgressHeader overview={overview} />
          </RunHistoryList>
        )}
      </QueryContent>
    </Screen>
  );
}
