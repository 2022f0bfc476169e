import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors, iconSizes, space } from '@/shared/theme/tokens';

import { AppText } from '../AppText';

/** Shows react-hook-form's `error` under a field, or else the field's optional `hint`. */
export function FieldMessage({ error, hint }) {
  const message = error?.message;
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!error) return hint ? <AppText variant="note">{hint}</AppText> : null;
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <CircleAlert color={colors.destructive} size={iconSizes.small} />
      </View>
      <AppText variant="note" role="alert" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: space.tiny - 1 },
  message: { flex: 1, color: colors.destructive },
});
