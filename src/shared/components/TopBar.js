import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme/tokens';

import { RoundIconButton } from './RoundIconButton';

/** The back button of a stack screen, followed by `children`. */
export function TopBar({ backIcon = ChevronLeft, backLabel, onBack, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <RoundIconButton icon={backIcon} label={backLabel ?? t('common.back')} onPress={onBack} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.stack,
    paddingHorizontal: space.gutter,
    paddingTop: space.medium,
    paddingBottom: space.tiny,
  },
});
