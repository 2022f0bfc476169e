import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { space } from '@/shared/theme/tokens';

import { PanelHeader } from '../PanelHeader';
import { PanelSection, SectionedPanel } from '../SectionedPanel';

export function RestDayPanel({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SectionedPanel>
      <PanelSection>
        <PanelHeader icon={Moon} label={t('home.today')} title={t('home.restDay.title')} />
        <AppText variant="note">{t('home.restDay.description')}</AppText>
        <ActionButton
          variant="outlined"
          size="minimum"
          label={t('home.restDay.freeRun')}
          onPress={() => navigation.navigate('RunSetup')}
          style={styles.button}
        />
      </PanelSection>
      {children}
    </SectionedPanel>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: space.tiny },
});
