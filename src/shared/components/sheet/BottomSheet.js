import { useState } from 'react';
import { Portal } from 'react-native-paper';

import { SheetFrame } from './SheetFrame';
import { useSheetRegistration } from './SheetHost';

/**
 * A sheet that slides up over the screen. `children` mount each time it opens, so a form inside
 * starts fresh; wrap them in SheetBody. They render in SheetHost, outside the screen's own contexts.
 * Without onClose the user cannot dismiss it.
 */
export function BottomSheet({ isOpen, title, onClose, children }) {
  // Stays true until the closing animation has finished.
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);
  useSheetRegistration(isOpen);

  if (!isMounted) return null;
  return (
    <Portal>
      <SheetFrame
        isOpen={isOpen}
        title={title}
        onClose={onClose}
        onTransitionEnd={() => setIsMounted(isOpen)}
      >
        {children}
      </SheetFrame>
    </Portal>
  );
}
