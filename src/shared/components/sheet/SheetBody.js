import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme/tokens';

/** The content of a BottomSheet: scrolling `children` above a `footer` that stays visible. */
export function SheetBody({ footer, children }) {
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.section}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.section}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: space.stack,
    paddingHorizontal: space.gutter,
    paddingTop: space.tiny,
    paddingBottom: space.card,
  },
});
