import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/components/AppText';

import { PanelHeader } from '../PanelHeader';
import { PanelSection, SectionedPanel } from '../SectionedPanel';

export function RestDayPanel({ children }) {
  const { t } = useTranslation();
  return (
    <SectionedPanel>
      <PanelSection>
        <PanelHeader icon={Moon} label={t('home.today')} title={t('home.restDay.title')} />
        <AppText variant="note">{t('home.restDay.description')}</AppText>
      </PanelSection>
      {children}
    </SectionedPanel>
  );
}
