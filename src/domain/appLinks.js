/** The URLs that the widget and the active-run notification open. */
export const APP_LINKS = { home: 'treadline://home', liveRun: 'treadline://run' };
