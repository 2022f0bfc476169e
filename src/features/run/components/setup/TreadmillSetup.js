import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme/tokens';

import { RunEstimates } from './RunEstimates';
import { SpeedPresets } from './SpeedPresets';
import { VoiceCuesSwitch } from './VoiceCuesSwitch';
import { WorkoutPreview } from './WorkoutPreview';
import { TreadmillControls } from '../treadmill/TreadmillControls';

function WorkoutSettings({ setup }) {
  return (
    <>
      <WorkoutPreview setup={setup} />
      <TreadmillControls isCompact {...setup.settings} onChange={setup.changeSettings} />
    </>
  );
}

function FreeRunSettings({ setup: { settings, trainingSpeeds, changeSettings } }) {
  return (
    <TreadmillControls {...settings} onChange={changeSettings}>
      <SpeedPresets
        trainingSpeeds={trainingSpeeds}
        speedKmh={settings.speedKmh}
        onChange={(speedKmh) => changeSettings({ speedKmh })}
      />
    </TreadmillControls>
  );
}

export function TreadmillSetup({ setup }) {
  return (
    <>
      <View style={styles.settings}>
        {setup.workout ? <WorkoutSettings setup={setup} /> : <FreeRunSettings setup={setup} />}
      </View>
      <RunEstimates setup={setup} />
      <VoiceCuesSwitch />
    </>
  );
}

const styles = StyleSheet.create({
  settings: { gap: space.stack, marginBottom: space.medium },
});
