import { AppState } from 'react-native';

import { appState } from '@/platform/appState';

describe('appState', () => {
  it.each([
    [['inactive', 'active'], []],
    [['inactive', 'background'], [false]],
    [
      ['background', 'inactive', 'active'],
      [false, true],
    ],
  ])('reports the statuses %j as %j', (statuses, expectedValues) => {
    const reportedValues = [];
    AppState.currentState = 'active';
    appState.subscribe((isActive) => reportedValues.push(isActive));
    const [, handleChange] = AppState.addEventListener.mock.lastCall;

    statuses.forEach((status) => handleChange(status));

    expect(reportedValues).toEqual(expectedValues);
  });
});
