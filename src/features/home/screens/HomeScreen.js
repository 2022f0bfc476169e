import { useTranslation } from 'react-i18next';

import { isRaceDay } from '@/domain/goal/raceGoal';
import { PageTitle } from '@/shared/components/PageTitle';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { formatDate } from '@/shared/utils/formatDate';

import { DayAgenda } from '../components/agenda/DayAgenda';
import { CaloriesPanel } from '../components/calories/CaloriesPanel';
import { NewRunButton } from '../components/NewRunButton';
import { RaceGoal } from '../components/raceGoal/RaceGoal';
import { WeekPanel } from '../components/week/WeekPanel';
import { WeightGoal } from '../components/weightGoal/WeightGoal';
import { useOverview } from '../hooks/useOverview';

function HomeContent({ overview }) {
  const { t } = useTranslation();
  const { today, goal, week, weekDays, agenda, hasRuns, calorieGauges, goalProgress } = overview;
  const Goal = goal.kind === 'weight' ? WeightGoal : RaceGoal;
  return (
    <>
      <PageTitle
        eyebrow={formatDate(today, 'weekdayDayMonth')}
        title={t('home.title', { weekNumber: week.weekNumber })}
      >
        <NewRunButton />
      </PageTitle>
      <DayAgenda agenda={agenda} goal={goal} />
      <WeekPanel week={week} days={weekDays} hasRuns={hasRuns} />
      <CaloriesPanel gauges={calorieGauges} isRaceDay={isRaceDay(goal, today)} />
      <Goal goal={goal} progress={goalProgress} />
    </>
  );
}

export function HomeScreen() {
  const overviewQuery = useOverview();
  return (
    <Screen>
      <QueryContent query={overviewQuery}>
        {(overview) => <HomeContent overview={overview} />}
      </QueryContent>
    </Screen>
  );
}
