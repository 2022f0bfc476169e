import { useServiceMutation } from '@/shared/hooks/useServiceMutation';

/** `save` takes any of `{ units, voiceCues, runDays }`. */
export function useUpdatePreferences(options) {
  return useServiceMutation(({ profile }, changes) => profile.updatePreferences(changes), options);
}
