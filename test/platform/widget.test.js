import { setImmediate } from 'node:timers/promises';

import { AppRegistry, NativeModules, Platform } from 'react-native';

// Only the native module is mocked, so that the library's own tree builder checks the view.
const nativeWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
NativeModules.AndroidWidget = nativeWidget;
// Not an import, because the library reads its native module when it loads.
const { registerWidgetHandler, widget } = require('@/platform/widget/widget');

const WIDGET_INFO = { widgetName: 'WeeklyProgress', widgetId: 7, width: 320, height: 170 };
const WIDGET_DATA = {
  distance: { value: '3.1' },
  plannedDistance: { text: '12.4 mi' },
  calories: { text: '387 kcal' },
  runCount: 1,
  progress: 0.25,
};

function listProps(node) {
  return [node.props, ...node.children.flatMap(listProps)];
}

function listTexts(tree) {
  return listProps(tree).flatMap((props) => props.text ?? []);
}

async function drawWidget(widgetData) {
  nativeWidget.getWidgetInfo.mockResolvedValue([WIDGET_INFO]);
  await widget.update(widgetData);
  await setImmediate();
  return nativeWidget.drawWidgetById.mock.lastCall?.[0].light;
}

beforeEach(() => jest.clearAllMocks());

it('draws the widget on Android only', async () => {
  await drawWidget(WIDGET_DATA);

  expect(nativeWidget.drawWidgetById.mock.calls).toEqual(
    Platform.select({ android: [[expect.anything(), 'WeeklyProgress', 7]], ios: [] }),
  );
});

if (Platform.OS === 'android') {
  describe('widget view', () => {
    it('shows the distance, planned distance, run count and calories', async () => {
      const tree = await drawWidget(WIDGET_DATA);

      expect(listTexts(tree)).toEqual(['THIS WEEK', '3.1', 'of 12.4 mi', '1 run', '387 kcal']);
    });

    it('divides the bar by progress', async () => {
      const tree = await drawWidget(WIDGET_DATA);

      const barParts = listProps(tree).filter((props) => props.width === 0);
      expect(barParts.map((props) => props.weight)).toEqual([250, 750]);
    });

    it('prompts for a goal before onboarding', async () => {
      const tree = await drawWidget(null);

      expect(listTexts(tree)).toEqual([
        'TREADLINE',
        'Set your goal',
        'Tap to build your first week.',
      ]);
    });

    it('opens Home on a tap', async () => {
      const tree = await drawWidget(WIDGET_DATA);

      expect(tree.props).toMatchObject({
        clickAction: 'OPEN_URI',
        clickActionData: { uri: 'treadline://home' },
      });
    });

    it('has a summary for screen readers', async () => {
      const tree = await drawWidget(WIDGET_DATA);

      expect(tree.props.accessibilityLabel).toBe('This week: 3.1 of 12.4 mi, 1 run, 387 kcal');
    });
  });

  describe('widget task handler', () => {
    it.each([
      ['WIDGET_ADDED', 1],
      ['WIDGET_UPDATE', 1],
      ['WIDGET_RESIZED', 1],
      ['WIDGET_CLICK', 0],
    ])('on %s draws %i times', async (widgetAction, expectedCount) => {
      const registerHeadlessTask = jest
        .spyOn(AppRegistry, 'registerHeadlessTask')
        .mockReturnValue();
      registerWidgetHandler(async () => WIDGET_DATA);
      const [, getTask] = registerHeadlessTask.mock.lastCall;

      await getTask()({ ...WIDGET_INFO, widgetAction });

      expect(nativeWidget.drawWidgetById).toHaveBeenCalledTimes(expectedCount);
    });
  });
}
