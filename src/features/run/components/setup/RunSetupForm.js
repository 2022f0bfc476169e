import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionTabs } from '@/shared/components/OptionTabs';
import { PageTitle } from '@/shared/components/PageTitle';
import { Screen } from '@/shared/components/Screen';
import { useProfile } from '@/shared/hooks/useProfile';
import { space } from '@/shared/theme/tokens';
import { formatGoalTitle } from '@/shared/utils/formatGoal';
import { formatDistance } from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';

import { OutdoorSetup } from './OutdoorSetup';
import { SetupFooter } from './SetupFooter';
import { TreadmillSetup } from './TreadmillSetup';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useRunSetup } from '../../hooks/useRunSetup';

export function RunSetupForm({ topBar, setupData }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const setup = useRunSetup(setupData);
  const locationAccess = useLocationAccess();
  const modeOptions = [
    { value: 'treadmill', label: t('workout.modes.treadmill'), icon: Gauge },
    { value: 'outdoor', label: t('workout.modes.outdoor'), icon: MapPin },
  ];

  function formatRunName({ raceGoal, workout }) {
    if (raceGoal) return joinWithDots([t('plan.raceDay'), formatGoalTitle(raceGoal, units)]);
    if (!workout) return t('workout.freeRun');
    return joinWithDots([
      t(`workout.types.${workout.type}`),
      formatDistance(workout.targetDistanceM, units).text,
    ]);
  }

  function handleModeChange(mode) {
    setup.setMode(mode);
    if (mode === 'outdoor') locationAccess.requestAccess();
  }

  return (
    <Screen topBar={topBar} footer={<SetupFooter setup={setup} locationAccess={locationAccess} />}>
      <PageTitle eyebrow={formatRunName(setupData)} title={t('run.setup.title')} />
      <View style={styles.modeTabs}>
        <OptionTabs
          label={t('run.setup.mode')}
          options={modeOptions}
          value={setup.mode}
          onChange={handleModeChange}
        />
      </View>
      {setup.mode === 'treadmill' ? (
        <TreadmillSetup setup={setup} />
      ) : (
        <OutdoorSetup setup={setup} locationAccess={locationAccess} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modeTabs: { marginBottom: space.medium },
});
