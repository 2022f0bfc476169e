import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';

import { CenteredMessage } from '@/shared/components/CenteredMessage';
import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { LabelRow } from '@/shared/components/LabelRow';
import { Panel } from '@/shared/components/Panel';
import { QueryContent } from '@/shared/components/QueryContent';
import { SpeedProfile } from '@/shared/components/workout/SpeedProfile';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors, workoutColors } from '@/shared/theme/tokens';
import { formatWorkoutTitle } from '@/shared/utils/formatWorkout';

import { BackgroundAccessPanel } from './BackgroundAccessPanel';
import { RunEstimates } from './RunEstimates';
import { RunSwitches } from './RunSwitches';

const PROFILE_HEIGHT = 72;

const MISSING_ACCESS_ICONS = {
  undetermined: MapPin,
  denied: MapPinOff,
  approximate: LocateFixed,
  servicesOff: LocateOff,
};

function MissingAccessMessage({ status }) {
  const { t } = useTranslation();
  return (
    <CenteredMessage
      icon={MISSING_ACCESS_ICONS[status]}
      color={colors.caution}
      title={t(`run.location.${status}.title`)}
      description={t(`run.location.${status}.description`)}
    />
  );
}

function WorkoutPreview({ workout }) {
  const { units } = useProfile();
  const color = workoutColors[workout.type];
  return (
    <Panel>
      <LabelRow label={formatWorkoutTitle(workout, units)} color={color} />
      <SpeedProfile steps={workout.steps} color={color} height={PROFILE_HEIGHT} />
    </Panel>
  );
}

function RunPreview({ setup }) {
  const { t } = useTranslation();
  const messageProps = {
    icon: MapPinned,
    color: colors.positive,
    title: t('run.location.granted.title'),
    description: t('run.location.granted.description'),
  };
  if (!setup.isGuided) return <CenteredMessage {...messageProps} />;
  return (
    <>
      <IconRowPanel {...messageProps} />
      <WorkoutPreview workout={setup.workout} />
      <RunEstimates setup={setup} />
    </>
  );
}

export function OutdoorSetup({ setup, locationAccess }) {
  return (
    <QueryContent query={locationAccess.query}>
      {({ status }) =>
        status === 'granted' ? (
          <>
            <BackgroundAccessPanel locationAccess={locationAccess} />
            <RunPreview setup={setup} />
            <RunSwitches setup={setup} />
          </>
        ) : (
          <MissingAccessMessage status={status} />
        )
      }
    </QueryContent>
  );
}
