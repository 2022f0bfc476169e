import { useState } from 'react';

import { SUGGESTED_INCLINE_PCT } from '@/domain/plan/steps/createSteps';
import { roundToTreadmillSpeed } from '@/domain/speed';
import { useProfile } from '@/shared/hooks/useProfile';

/** Holds the choices of Run Setup. A run is guided until the runner has settings of their own. */
export function useRunSetup({ workout, trainingSpeeds }) {
  const { units } = useProfile();
  const [mode, setMode] = useState('treadmill');
  const [customSettings, setCustomSettings] = useState(null);

  const firstStep = workout?.steps[0];
  const settings = customSettings ?? {
    speedKmh: roundToTreadmillSpeed(firstStep?.speedKmh ?? trainingSpeeds.easyKmh, units),
    inclinePct: firstStep?.inclinePct ?? SUGGESTED_INCLINE_PCT,
  };

  return {
    workout,
    trainingSpeeds,
    mode,
    settings,
    isGuided: workout !== null && customSettings === null,
    setMode,
    changeSettings: (changes) => setCustomSettings({ ...settings, ...changes }),
    setIsGuided: (isGuided) => setCustomSettings(isGuided ? null : settings),
  };
}
