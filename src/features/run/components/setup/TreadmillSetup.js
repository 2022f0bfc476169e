import { RunEstimates } from './RunEstimates';
import { RunSwitches } from './RunSwitches';
import { SpeedPresets } from './SpeedPresets';
import { TreadmillControls } from '../treadmill/TreadmillControls';

export function TreadmillSetup({ setup, trainingSpeeds }) {
  return (
    <>
      <TreadmillControls {...setup.settings} onChange={setup.changeSettings}>
        <SpeedPresets
          trainingSpeeds={trainingSpeeds}
          speedKmh={setup.settings.speedKmh}
          onChange={(speedKmh) => setup.changeSettings({ speedKmh })}
        />
      </TreadmillControls>
      <RunEstimates setup={setup} />
      <RunSwitches setup={setup} />
    </>
  );
}
