import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';

import { CenteredMessage } from '@/shared/components/CenteredMessage';
import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { QueryContent } from '@/shared/components/QueryContent';
import { colors } from '@/shared/theme/tokens';

import { BackgroundAccessPanel } from './BackgroundAccessPanel';
import { RunEstimates } from './RunEstimates';
import { VoiceCuesSwitch } from './VoiceCuesSwitch';
import { WorkoutPreview } from './WorkoutPreview';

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

function RunPreview({ setup }) {
  const { t } = useTranslation();
  const messageProps = {
    icon: MapPinned,
    color: colors.positive,
    title: t('run.location.granted.title'),
    description: t('run.location.granted.description'),
  };
  if (!setup.workout) return <CenteredMessage {...messageProps} />;
  return (
    <>
      <WorkoutPreview setup={setup} />
      {setup.isGuided && <RunEstimates setup={setup} />}
      <IconRowPanel {...messageProps} />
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
            <VoiceCuesSwitch />
          </>
        ) : (
          <MissingAccessMessage status={status} />
        )
      }
    </QueryContent>
  );
}
