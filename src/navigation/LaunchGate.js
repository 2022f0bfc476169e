import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { PROFILE_QUERY_KEY, ProfileContext } from '@/shared/hooks/useProfile';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useServices } from '@/shared/hooks/useServices';
import { fontAssets } from '@/shared/theme/fontAssets';

import { LaunchErrorScreen } from './LaunchErrorScreen';

async function launchApp({ lifecycle }) {
  await lifecycle.launchApp();
  // react-query rejects undefined as data.
  return true;
}

/** Keeps the splash screen up until the fonts, the database and the profile are ready. */
export function LaunchGate({ children }) {
  const { splashScreen } = useServices().platform;
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // A static query is not reloaded after changes, so the app launches once.
  const launchQuery = useServiceQuery(['launch'], launchApp, { staleTime: 'static' });
  const profileQuery = useServiceQuery([PROFILE_QUERY_KEY], ({ profile }) => profile.getProfile(), {
    enabled: launchQuery.isSuccess,
  });

  const failedQuery = [launchQuery, profileQuery].find((query) => query.isLoadingError);
  const hasDataSettled = Boolean(failedQuery) || profileQuery.data !== undefined;
  const isReady = hasDataSettled && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) splashScreen.hide();
  }, [isReady, splashScreen]);

  if (!isReady) return null;
  if (failedQuery) {
    return <LaunchErrorScreen error={failedQuery.error} onRetry={failedQuery.refetch} />;
  }
  return <ProfileContext value={profileQuery.data}>{children}</ProfileContext>;
}
