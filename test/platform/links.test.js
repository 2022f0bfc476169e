import { setImmediate } from 'node:timers/promises';

import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { links } from '@/platform/links';

jest.mock('expo-notifications', () => require('./expoNotificationsMock'));
jest.mock('react-native-notify-kit', () => ({ onForegroundEvent: jest.fn() }));

async function collectUrls() {
  const urls = [];
  links.subscribe((url) => urls.push(url));
  await setImmediate();
  return urls;
}

beforeEach(() => jest.resetAllMocks());

describe('links', () => {
  it('delivers the URL that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValue('treadline://home');

    const urls = await collectUrls();

    expect(urls).toEqual(['treadline://home']);
  });

  it('delivers a URL opened while the app is running', async () => {
    const urls = await collectUrls();
    const [, handleUrlEvent] = Linking.addEventListener.mock.lastCall;

    handleUrlEvent({ url: 'treadline://home' });

    expect(urls).toEqual(['treadline://home']);
  });

  it('delivers the Live Run URL for a notification tap', async () => {
    const urls = await collectUrls();
    const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    handleResponse();

    expect(urls).toEqual(['treadline://run']);
  });

  it('prefers the notification tap that launched the app to the launch URL', async () => {
    Linking.getInitialURL.mockResolvedValue('treadline://home');
    Notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'default' });

    const urls = await collectUrls();

    expect(urls).toEqual(['treadline://run']);
  });

  it('clears the notification tap that launched the app', async () => {
    Notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'default' });

    await collectUrls();

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});
