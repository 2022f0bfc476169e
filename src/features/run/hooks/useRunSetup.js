import { useState } from 'react';

import { getRunDefaults } from '@/domain/recording/runDefaults';
import { useProfile } from '@/shared/hooks/useProfile';

/** Holds the choices of Run Setup. A run is guided until the runner has settings of their own. */
export function useRunSetup(setupData) {
  const { workout } = setupData;
  const defaults = getRunDefaults(setupData, useProfile().units);
  const [mode, setMode] = useState(defaults.mode);
  const [customSettings, setCustomSettings] = useState(null);
  const settings = customSettings ?? defaults.settings;

  return {
    ...setupData,
    mode,
    settings,
    isGuided: workout !== null && customSettings === null,
    setMode,
    changeSettings: (changes) => setCustomSettings({ ...settings, ...changes }),
    setIsGuided: (isGuided) => setCustomSettings(isGuided ? null : settings),
  };
}
