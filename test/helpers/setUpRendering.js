import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// Fake time: findBy and waitFor advance it, so a slow machine does not change their outcome.
configure({ asyncUtilTimeout: 3000 });

beforeEach(() => {
  // Only the libraries use these timers; the app's own come from the fake clock.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  // Animations then end at once, so none updates a component after its test.
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
});
