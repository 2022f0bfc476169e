import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';

import { isRaceDay } from '@/domain/goal/raceGoal';
import { canKeepLastWeekDistance } from '@/domain/plan/weeklyVolume';
import { PageTitle } from '@/shared/components/PageTitle';
import { PlaceholderPanel } from '@/shared/components/PlaceholderPanel';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { formatDate } from '@/shared/utils/formatDate';

import { DayAgenda } from '../components/agenda/DayAgenda';
import { CaloriesPanel } from '../components/calories/CaloriesPanel';
import { NewRunButton } from '../components/NewRunButton';
import { RaceGoal } from '../components/raceGoal/RaceGoal';
import { ShorterWeekPanel } from '../components/week/ShorterWeekPanel';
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
      {canKeepLastWeekDistance(week) && <ShorterWeekPanel week={week} />}
      {!hasRuns && (
        <PlaceholderPanel
          icon={Footprints}
          title={t('home.noRuns.title')}
          description={t('home.noRuns.description')}
        />
      )}
      <CaloriesPanel gauges={calorieGauges} isRaceDay={isRaceDay(goal, today)} />
      <Goal goal={goal} progress={goalProgress} />
      <WeekPanel week={week} days={weekDays} />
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
