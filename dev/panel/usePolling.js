import { useEffect, useReducer } from 'react';

const POLL_INTERVAL_MS = 500;

/** Re-renders the component periodically, because the stand-ins emit no change events. */
export function usePolling() {
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(forceRender, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
}
