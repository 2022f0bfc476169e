import { APP_LINKS } from '@/domain/appLinks';

import { usePolling } from './usePolling';

const VISIBLE_CUE_COUNT = 3;

function describeWidget(widgetData) {
  if (!widgetData) return 'Not set up';
  const { distance, plannedDistance, calories, runCount } = widgetData;
  return `${distance.value} of ${plannedDistance.text} · ${calories.text} · runs: ${runCount}`;
}

/** Shows what a phone would show or say outside the app. */
export function PhoneOutputs({ platform, controls }) {
  usePolling();
  const notification = controls.getNotification();
  const recentCues = controls.getSpokenCues().slice(-VISIBLE_CUE_COUNT);

  return (
    <>
      <h2>Notification</h2>
      {notification ? (
        <button onClick={() => platform.links.openUrl(APP_LINKS.liveRun)}>
          {notification.title}
          <br />
          {notification.body}
        </button>
      ) : (
        <p>None</p>
      )}

      <h2>Widget</h2>
      <button onClick={() => platform.links.openUrl(APP_LINKS.home)}>
        {describeWidget(controls.getWidgetData())}
      </button>

      <h2>Speech</h2>
      {recentCues.length === 0 && <p>None</p>}
      {recentCues.map((text, cueIndex) => (
        <p key={cueIndex}>{text}</p>
      ))}
    </>
  );
}
