import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/shared/components/ActionButton';
import { CenteredMessage } from '@/shared/components/CenteredMessage';
import { Screen } from '@/shared/components/Screen';
import { colors } from '@/shared/theme/tokens';

export function LaunchErrorScreen({ error, onRetry }) {
  const { t } = useTranslation();
  const isNewerVersion = error.name === 'NewerSchemaError';
  const cause = isNewerVersion ? 'newerVersion' : 'unreadable';
  return (
    <Screen footer={<ActionButton label={t('common.retry')} onPress={onRetry} />}>
      <CenteredMessage
        icon={isNewerVersion ? CircleArrowUp : DatabaseZap}
        color={colors.caution}
        title={t(`common.launchFailed.${cause}.title`)}
        description={t(`common.launchFailed.${cause}.description`)}
      />
    </Screen>
  );
}
