import { useState } from 'react';

import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';

import { WeekPage } from '../components/WeekPage';
import { usePlanWeek } from '../hooks/usePlanWeek';

export function PlanScreen() {
  // null follows the current week, so that the screen moves on with the plan each Monday.
  const [weekStart, setWeekStart] = useState(null);
  const weekQuery = usePlanWeek(weekStart);

  return (
    <Screen>
      <QueryContent query={weekQuery}>
        {(week) => <WeekPage week={week} onSelectWeek={setWeekStart} />}
      </QueryContent>
    </Screen>
  );
}
