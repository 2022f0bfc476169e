import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useTranslation } from 'react-i18next';

import { CenteredMessage } from '@/shared/components/CenteredMessage';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { TopBar } from '@/shared/components/TopBar';

import { MoveWorkoutButton } from '../components/MoveWorkoutButton';
import { StatusTag } from '../components/StatusTag';
import { WorkoutAction } from '../components/WorkoutAction';
import { WorkoutOverview } from '../components/WorkoutOverview';
import { useWorkout } from '../hooks/useWorkout';
import { getWorkoutStatus } from '../utils/getWorkoutStatus';

function TopBarAccessory({ workout }) {
  const status = getWorkoutStatus(workout);
  return status ? <StatusTag status={status} /> : <MoveWorkoutButton workout={workout} />;
}

function WorkoutNotFound() {
  const { t } = useTranslation();
  return (
    <CenteredMessage
      icon={CalendarSync}
      title={t('plan.detail.notFound.title')}
      description={t('plan.detail.notFound.description')}
    />
  );
}

export function WorkoutDetailScreen({ navigation, route }) {
  const workoutQuery = useWorkout(route.params.workoutId);
  const workout = workoutQuery.data;

  return (
    <Screen
      topBar={
        <TopBar onBack={navigation.goBack}>
          {workout && <TopBarAccessory workout={workout} />}
        </TopBar>
      }
      footer={workout && <WorkoutAction workout={workout} />}
    >
      <QueryContent query={workoutQuery}>
        {() => (workout ? <WorkoutOverview workout={workout} /> : <WorkoutNotFound />)}
      </QueryContent>
    </Screen>
  );
}
