import { createContext, use, useEffect, useEffectEvent, useReducer, useRef } from 'react';

/** Screen provides `scrollToView(view)`. A sheet is short enough to need none. */
export const ScrollToViewContext = createContext(null);

/** Returns `[viewRef, scrollIntoView]`. The scroll follows the next render, which may add content. */
export function useScrollIntoView() {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef(null);
  const [requestCount, scrollIntoView] = useReducer((count) => count + 1, 0);
  const handleRequest = useEffectEvent(() => scrollToView?.(viewRef.current));

  useEffect(() => {
    if (requestCount > 0) handleRequest();
  }, [requestCount]);

  return [viewRef, scrollIntoView];
}
