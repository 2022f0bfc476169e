import { registerRootComponent } from 'expo';
import { useEffect } from 'react';

import { App } from '@/App';
import { appState } from '@/platform/appState';
import { appVersion } from '@/platform/appVersion';
import { clock } from '@/platform/clock';
import { database } from '@/platform/database';
import { DatePicker } from '@/platform/DatePicker';
import { files } from '@/platform/files';
import { haptics } from '@/platform/haptics';
import { keepAwake } from '@/platform/keepAwake';
import { links } from '@/platform/links';
import { location, registerLocationTask } from '@/platform/location';
import { logger } from '@/platform/logger';
import { isMapAvailable, RouteMap } from '@/platform/map/RouteMap';
import {
  notifications,
  registerNotificationHandlers,
} from '@/platform/notifications/notifications';
import { speech } from '@/platform/speech';
import { preventSplashAutoHide, splashScreen } from '@/platform/splashScreen';
import { registerWidgetHandler, widget } from '@/platform/widget/widget';
import { createServices } from '@/services/createServices';

const services = createServices({
  appState,
  appVersion,
  clock,
  database,
  files,
  haptics,
  keepAwake,
  links,
  location,
  logger,
  notifications,
  speech,
  splashScreen,
  widget,
  DatePicker,
  RouteMap: isMapAvailable() ? RouteMap : null,
});

// Swiping the app away on Android unmounts the root, while the foreground service keeps the process
// alive. Without this, a treadmill run would go on counting.
function handleRootUnmount() {
  services.recorder.interruptRun().catch(logger.logError);
}

function Root() {
  useEffect(() => handleRootUnmount, []);
  return <App services={services} />;
}

// At module scope, because the location task and the widget handler run without mounting Root.
registerLocationTask(services.recorder.recordFixes);
registerWidgetHandler(services.widget.loadWidgetData);
registerNotificationHandlers();
preventSplashAutoHide();
registerRootComponent(Root);
