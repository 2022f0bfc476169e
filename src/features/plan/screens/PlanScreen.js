import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';

import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';

import { WeekPage } from '../components/WeekPage';
import { usePlanWeek } from '../hooks/usePlanWeek';

export function PlanScreen({ route }) {
  // null follows the current week, so that the screen moves on with the plan each Monday.
  const [weekStart, setWeekStart] = useState(null);
  // Not useIsFocused: a past week must stay selected while one of its workouts is open above it.
  const hasLeftPastWeek = useNavigationState(
    ({ routes, index }) => weekStart !== null && routes[index].key !== route.key,
  );
  if (hasLeftPastWeek) setWeekStart(null);
  const weekQuery = usePlanWeek(weekStart);

  return (
    <Screen>
      <QueryContent query={weekQuery}>
        {(week) => <WeekPage week={week} onSelectWeek={setWeekStart} />}
      </QueryContent>
    </Screen>
  );
}
