import { act, screen } from '@testing-library/react-native';

import { flushUpdates } from './userActions';

const RENDER_INTERVAL_MS = 50;
const BUTTON_SIZE_PX = 64;

function measureButton(callback) {
  callback(0, 0, BUTTON_SIZE_PX, BUTTON_SIZE_PX, 0, 0);
}

function createTouchEvent(pageX) {
  return {
    nativeEvent: { pageX, pageY: 0 },
    currentTarget: { measure: measureButton },
    persist() {},
  };
}

/** Unlike userEvent.longPress, this can move the finger by driftPx during the hold. */
export async function holdButton(name, { durationMs, driftPx = 0 }) {
  const { props } = screen.getByRole('button', { name });
  act(() => props.onResponderGrant(createTouchEvent(0)));
  act(() => props.onResponderMove(createTouchEvent(driftPx)));
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += RENDER_INTERVAL_MS) {
    await act(() => jest.advanceTimersByTimeAsync(RENDER_INTERVAL_MS));
  }
  act(() => props.onResponderRelease(createTouchEvent(driftPx)));
  await flushUpdates();
}
