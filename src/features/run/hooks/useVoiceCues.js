import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';

/** Returns `[isOn, setIsOn]` for the profile's voice cue setting. */
export function useVoiceCues() {
  const { save } = useServiceMutation(({ profile }, voiceCues) =>
    profile.updatePreferences({ voiceCues }),
  );
  return [useProfile().voiceCues, save];
}
