import { Linking } from 'react-native';

import { APP_LINKS } from '@/domain/appLinks';

import { logger } from './logger';
import { subscribeToNotificationTaps } from './notifications/notifications';

async function deliverLaunchUrl(listener) {
  const url = await Linking.getInitialURL();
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
