import { StyleSheet } from 'react-native';

import { space } from '@/shared/theme/tokens';

import { AppText } from './AppText';

/** The uppercase heading above a group of panels. */
export function GroupHeading({ children }) {
  return (
    <AppText variant="label" role="heading" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.small },
});
