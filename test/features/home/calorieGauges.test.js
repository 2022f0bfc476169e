import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Circle } from 'react-native-svg';

import { addPastRun } from '@test/helpers/addPastRun';
import { setLocalTime } from '@test/helpers/planScenarios';
import { renderHome } from '@test/helpers/renderHome';
import { pressButton } from '@test/helpers/userActions';

const RUN_ID = 1;

function getGauge(name) {
  return screen.getByRole('img', { name });
}

function getFillRatio(gauge) {
  const { strokeDasharray, strokeDashoffset } = gauge.findAllByType(Circle).at(-1).props;
  return 1 - strokeDashoffset / strokeDasharray[0];
}

describe('calorie gauges', () => {
  it("show a run against the plan's targets", async () => {
    await renderHome({ arrange: addPastRun });

    expect(getGauge('Today: 387 of 412 kcal')).toBeOnTheScreen();
    expect(getGauge(/^This week: 387 of /)).toBeOnTheScreen();
    expect(getGauge(/^This month: 387 of /)).toBeOnTheScreen();
  });

  it('animate to the burned share of the target', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
    const app = await renderHome({ arrange: addPastRun });

    await app.act(() => jest.advanceTimersByTimeAsync(1000));

    expect(getFillRatio(getGauge(/^Today/))).toBeCloseTo(0.94);
  });

  it('show no target on a rest day', async () => {
    await renderHome({ arrange: (app) => setLocalTime(app, '2027-03-16T07:00') });

    expect(getGauge('Today: 0 kcal. Rest day')).toBeOnTheScreen();
  });

  it("update when a run's distance is edited", async () => {
    const app = await renderHome({ arrange: addPastRun });

    await app.act(() => app.services.history.editRunDistance({ runId: RUN_ID, distanceM: 6000 }));

    expect(getGauge('Today: 457 of 412 kcal')).toBeOnTheScreen();
  });

  it('update when a run is deleted from its summary', async () => {
    await renderHome({ arrange: addPastRun });
    await pressButton(/Done today/);

    await pressButton('Delete run');
    await pressButton('Delete');

    expect(getGauge('Today: 0 of 412 kcal')).toBeOnTheScreen();
  });
});
