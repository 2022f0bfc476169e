import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { logger } from './logger';

/** Keeps the splash screen visible until splashScreen.hide is called. Call at module scope. */
export function preventSplashAutoHide() {
  preventAutoHideAsync().catch(logger.logError);
}

export const splashScreen = { hide };
