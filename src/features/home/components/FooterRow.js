import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconDisc } from '@/shared/components/IconDisc';
import { RowChevron } from '@/shared/components/RowChevron';

import { PanelSection } from './SectionedPanel';

const DISC_SIZE = 36;

/** The last section of a SectionedPanel: an icon, two lines and, with onPress, a chevron. */
export function FooterRow({ icon, color, title, description, onPress, ...sectionProps }) {
  return (
    <PanelSection isFooter accessible onPress={onPress} {...sectionProps}>
      <IconDisc icon={icon} color={color} size={DISC_SIZE} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="note">{description}</AppText>
      </View>
      {onPress && <RowChevron />}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
