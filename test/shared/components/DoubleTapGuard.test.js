import { fireEvent, screen } from '@testing-library/react-native';

import { startTreadmillRun } from '@test/helpers/recordRun';
import { renderOnboardedApp } from '@test/helpers/renderApp';

describe('DoubleTapGuard', () => {
  it.each([
    ['blocks', 200, 1],
    ['allows', 250, 0],
  ])('%s touches %d ms after a press on Pause', async (_, elapsedMs, expectedBlockerCount) => {
    const app = await renderOnboardedApp({ arrange: startTreadmillRun });

    fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
    await app.act(() => jest.advanceTimersByTime(elapsedMs));

    expect(screen.queryAllByTestId('touchBlocker')).toHaveLength(expectedBlockerCount);
  });
});
