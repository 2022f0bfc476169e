import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/shared/components/ActionButton';
import { CenteredMessage } from '@/shared/components/CenteredMessage';
import { Screen } from '@/shared/components/Screen';
import { useServices } from '@/shared/hooks/useServices';
import { colors } from '@/shared/theme/tokens';

function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen
      footer={<ActionButton label={t('common.renderFailed.action')} onPress={resetErrorBoundary} />}
    >
      <CenteredMessage
        icon={TriangleAlert}
        color={colors.caution}
        title={t('common.renderFailed.title')}
        description={t('common.renderFailed.description')}
      />
    </Screen>
  );
}

/** The recorder lives outside React, so a run keeps recording while the recovery screen shows. */
export function RenderErrorBoundary({ children }) {
  const { logger } = useServices().platform;
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} onError={(error) => logger.logError(error)}>
      {children}
    </ErrorBoundary>
  );
}
