import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { BrandMark } from '@/shared/components/BrandMark';
import { useServices } from '@/shared/hooks/useServices';
import { iconSizes, space } from '@/shared/theme/tokens';

export function AppVersion() {
  const { t } = useTranslation();
  const { appVersion } = useServices().platform;
  return (
    <View style={styles.row}>
      <BrandMark size={iconSizes.medium} />
      <AppText variant="caption">{t('settings.version', { version: appVersion })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    marginTop: space.small,
  },
});
