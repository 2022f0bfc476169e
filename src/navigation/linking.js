import { useEffect } from 'react';

import { APP_LINKS } from '@/domain/appLinks';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServices } from '@/shared/hooks/useServices';

function hasUnfinishedRun(recorder) {
  return recorder.store.getState().run !== null;
}

/** With an unfinished run, the app opens on Live Run with the tabs behind it. */
export function getLaunchState(recorder) {
  return hasUnfinishedRun(recorder)
    ? { routes: [{ name: 'Tabs' }, { name: 'LiveRun' }] }
    : undefined;
}

/**
 * Follows taps on the widget and the notification. A static linking configuration would not do,
 * because the notification can outlive its run.
 */
export function useAppLinks(navigationRef) {
  const { platform, recorder } = useServices();
  const isOnboarded = useProfile() !== null;

  useEffect(
    () =>
      platform.links.subscribe((url) => {
        if (url === APP_LINKS.liveRun && hasUnfinishedRun(recorder)) {
          navigationRef.navigate('LiveRun', undefined, { pop: true });
        } else if (url === APP_LINKS.home && isOnboarded) {
          navigationRef.navigate('Tabs', { screen: 'Home' }, { pop: true });
        }
      }),
    [platform, recorder, navigationRef, isOnboarded],
  );
}
