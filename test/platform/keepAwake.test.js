import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from '@/platform/keepAwake';

jest.mock('expo-keep-awake');

describe('keepAwake', () => {
  it.each([
    [[true], ['treadmill-run']],
    [[true, false], []],
  ])('after concurrent calls with %j holds the tags %j', async (values, expectedTags) => {
    const heldTags = new Set();
    activateKeepAwakeAsync.mockImplementation(async (tag) => heldTags.add(tag));
    deactivateKeepAwake.mockImplementation(async (tag) => heldTags.delete(tag));

    await Promise.all(values.map((isEnabled) => keepAwake.setEnabled(isEnabled)));

    expect([...heldTags]).toEqual(expectedTags);
  });
});
