export function createFakeLinks() {
  let urlListener = null;
  let pendingUrl = null;

  return {
    subscribe(listener) {
      urlListener = listener;
      if (pendingUrl) listener(pendingUrl);
      pendingUrl = null;
      return () => {
        urlListener = null;
      };
    },

    /** Simulates a tap on the notification or the widget, before or after launch. */
    openUrl(url) {
      if (urlListener) urlListener(url);
      else pendingUrl = url;
    },
  };
}
