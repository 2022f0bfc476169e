import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SheetCountSetterContext = createContext(null);

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetCountSetterContext value={setOpenSheetCount}>
      <Portal.Host>
        {/* Without collapsable off, toggling aria-hidden would re-parent the native screens. */}
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SheetCountSetterContext>
  );
}

export function useSheetRegistration(isOpen) {
  const setOpenSheetCount = use(SheetCountSetterContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
