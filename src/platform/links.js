import { Linking } from 'react-native';

import { APP_LINKS } from '@/domain/appLinks';

import { logger } from './logger';
import { consumeLastTap } from './notifications/localNotification';
import { subscribeToNotificationTaps } from './notifications/notifications';

async function deliverLaunchUrl(listener) {
  // The tap has priority, because Android recreates a killed activity with its original URL.
  const url = consumeLastTap() ? APP_LINKS.liveRun : await Linking.getInitialURL();
  if (url) listener(url);
}

export const links = {
  /** Calls `listener(url)` for the launch URL, each opened link and each notification tap. */
  subscribe(listener) {
    deliverLaunchUrl(listener).catch(logger.logError);
    const urlSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
    const unsubscribeFromTaps = subscribeToNotificationTaps(() => listener(APP_LINKS.liveRun));
    return () => {
      urlSubscription.remove();
      unsubscribeFromTaps();
    };
  },
};
