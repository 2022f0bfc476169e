import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { setNotificationHandler } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { App } from '@/App';
import { createTestPlatform } from '@test/helpers/testServices';

import '../index';

jest.mock('@/App', () => ({ App: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsApiKey: false } } }));
jest.mock('expo-notifications', () => require('./platform/expoNotificationsMock'));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-task-manager');
jest.mock('react-native-android-widget', () => ({ registerWidgetTaskHandler: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

function renderRoot() {
  const [Root] = registerRootComponent.mock.lastCall;
  const { unmount } = render(<Root />);
  const [{ services }] = App.mock.lastCall;
  return { services, unmount };
}

describe('phone entry point', () => {
  it.each([
    ['location task', defineTask],
    ['widget handler', registerWidgetTaskHandler],
    ['notification handler', setNotificationHandler],
  ])('registers the %s on import', (_title, register) => {
    expect(register).toHaveBeenCalledTimes(1);
  });

  it('provides every adapter that the fake platform has', async () => {
    const fakeAdapterNames = Object.keys(await createTestPlatform());

    const { services } = renderRoot();

    expect(fakeAdapterNames.filter((name) => !(name in services.platform))).toEqual([]);
  });

  it('interrupts the run when the root unmounts', () => {
    const { services, unmount } = renderRoot();
    const interruptRun = jest.spyOn(services.recorder, 'interruptRun');

    unmount();

    expect(interruptRun).toHaveBeenCalledTimes(1);
  });
});
