import { PhoneOutputs } from './PhoneOutputs';
import { SCENARIO_NAMES } from '../scenarios/scenarios';

const CLOCK_STEPS_SEC = {
  '1 min': 60,
  '10 min': 600,
  '1 h': 3600,
  '1 day': 86_400,
  '1 week': 604_800,
};
const DOWNTIMES_SEC = { '2 min': 120, '7 h': 25_200 };
const PERMISSION_LABELS = {
  location: 'Location allowed',
  backgroundLocation: 'Background location allowed',
  notifications: 'Notifications allowed',
};

function Checkbox({ label, isInitiallyChecked = false, onChange }) {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={isInitiallyChecked}
        onChange={(event) => onChange(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}

function DurationButtons({ durationsSec, onSelect }) {
  return Object.entries(durationsSec).map(([label, durationSec]) => (
    <button key={label} onClick={() => onSelect(durationSec)}>
      {label}
    </button>
  ));
}

export function ControlPanel({ platform, controls }) {
  return (
    <aside className="control-panel">
      <h2>Replace the data with a scenario</h2>
      {SCENARIO_NAMES.map((scenarioName) => (
        <a key={scenarioName} href={`?scenario=${scenarioName}`}>
          {scenarioName}
        </a>
      ))}

      <h2>Advance the clock</h2>
      <DurationButtons durationsSec={CLOCK_STEPS_SEC} onSelect={controls.advanceClock} />

      <h2>Kill the app and reopen it after</h2>
      <DurationButtons
        durationsSec={DOWNTIMES_SEC}
        onSelect={(downtimeSec) => controls.restartApp({ downtimeSec })}
      />

      <h2>Phone</h2>
      {Object.entries(PERMISSION_LABELS).map(([permissionName, label]) => (
        <Checkbox
          key={permissionName}
          label={label}
          isInitiallyChecked
          onChange={(isGranted) => controls.setPermission(permissionName, isGranted)}
        />
      ))}
      <Checkbox label="GPS signal" isInitiallyChecked onChange={controls.setGpsSimulation} />
      <Checkbox
        label="App in the background"
        onChange={(isHidden) => controls.setAppState(isHidden ? 'background' : 'active')}
      />
      <Checkbox label="Database writes fail" onChange={controls.setWriteFailure} />

      <PhoneOutputs platform={platform} controls={controls} />
    </aside>
  );
}
