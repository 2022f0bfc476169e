import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/shared/components/PageTitle';
import { RoundIconButton } from '@/shared/components/RoundIconButton';
import { useProfile } from '@/shared/hooks/useProfile';

import { formatRunTotals } from '../utils/formatProgress';

/** `totals` is undefined when loading them failed. */
export function ProgressTitle({ totals }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useProfile();
  const eyebrow = totals?.runCount > 0 ? formatRunTotals(totals, units) : t('progress.eyebrow');
  return (
    <PageTitle eyebrow={eyebrow} title={t('common.tabs.progress')}>
      <RoundIconButton
        icon={Plus}
        label={t('progress.addRun')}
        onPress={() => navigation.navigate('AddRun')}
      />
    </PageTitle>
  );
}
