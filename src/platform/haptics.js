import * as Haptics from 'expo-haptics';

import { logger } from './logger';

const EFFECTS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const haptics = {
  /** @param {'tap'|'warning'|'success'} effectName */
  playEffect(effectName) {
    EFFECTS[effectName]().catch(logger.logError);
  },
};
