import { createContext, use } from 'react';

export const PROFILE_QUERY_KEY = 'profile';

export const ProfileContext = createContext(null);

/** Returns the stored profile. It is loaded before any screen, and null only during onboarding. */
export function useProfile() {
  return use(ProfileContext);
}
