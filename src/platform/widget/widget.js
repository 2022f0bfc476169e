import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { WeeklyProgressWidget } from './WeeklyProgressWidget';

// The name of the widget in app.config.js.
const WIDGET_NAME = 'WeeklyProgress';
const RENDERING_ACTIONS = ['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'];

function createView(widgetData, widgetInfo) {
  return <WeeklyProgressWidget widgetData={widgetData} heightDp={widgetInfo.height} />;
}

/** Call at module scope: Android runs the handler without opening the app. */
export function registerWidgetHandler(loadWidgetData) {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (!RENDERING_ACTIONS.includes(widgetAction)) return;
    renderWidget(createView(await loadWidgetData(), widgetInfo));
  });
}

/** The library does nothing on iOS. */
export const widget = {
  update: (widgetData) =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widgetInfo) => createView(widgetData, widgetInfo),
    }),
};
