import { useState } from 'react';

/** Returns `[{ width, height }, onLayout]` for a view. The size is zero until its first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that the navigator hides reports a zero size; its content keeps its layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, handleLayout];
}
