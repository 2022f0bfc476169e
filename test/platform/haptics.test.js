import * as Haptics from 'expo-haptics';

import { haptics } from '@/platform/haptics';

jest.mock('expo-haptics');

describe('haptics', () => {
  it.each([
    ['tap', 'impactAsync', 'light'],
    ['warning', 'notificationAsync', 'warning'],
    ['success', 'notificationAsync', 'success'],
  ])('plays %s as %s(%s)', (effectName, functionName, expectedArgument) => {
    Haptics[functionName].mockResolvedValue();

    haptics.playEffect(effectName);

    expect(Haptics[functionName]).toHaveBeenLastCalledWith(expectedArgument);
  });
});
