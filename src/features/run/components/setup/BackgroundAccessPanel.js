import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/shared/components/ActionButton';
import { colors } from '@/shared/theme/tokens';

import { NoticePanel } from '../NoticePanel';

/** Explains background access before the system asks for it, and warns once it is refused. */
export function BackgroundAccessPanel({ locationAccess }) {
  const { t } = useTranslation();
  const { backgroundStatus } = locationAccess.query.data;
  if (backgroundStatus === 'granted') return null;

  const isDenied = backgroundStatus === 'denied';
  return (
    <NoticePanel
      icon={isDenied ? TriangleAlert : LockKeyhole}
      color={isDenied ? colors.caution : colors.info}
      title={isDenied ? t('run.background.warning') : t('run.background.offer')}
      description={t('run.background.description')}
    >
      <ActionButton
        variant="outlined"
        size="minimum"
        label={isDenied ? t('run.location.openSettings') : t('run.background.allow')}
        onPress={isDenied ? locationAccess.openSettings : locationAccess.requestBackgroundAccess}
      />
    </NoticePanel>
  );
}
