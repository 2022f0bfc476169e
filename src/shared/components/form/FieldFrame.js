import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme/tokens';

import { AppText } from '../AppText';
import { FieldMessage } from './FieldMessage';

/** Puts a label above a form control, and its error or hint below. */
export function FieldFrame({ ref, label, hint, error, style, children }) {
  return (
    <View ref={ref} collapsable={false} style={[styles.frame, style]}>
      {label && <AppText variant="label">{label}</AppText>}
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.small, marginTop: space.small },
});
