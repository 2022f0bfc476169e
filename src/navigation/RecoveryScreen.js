import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useFinishRun } from '@/features/run/hooks/useFinishRun';
import { useHasLiveRun } from '@/features/run/hooks/useLiveRun';
import { ActionButton } from '@/shared/components/ActionButton';
import { CenteredMessage } from '@/shared/components/CenteredMessage';
import { Screen } from '@/shared/components/Screen';
import { colors } from '@/shared/theme/tokens';

/** Offers to finish a run too, because Live Run itself may be the screen that cannot render. */
export function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const hasLiveRun = useHasLiveRun();
  const finishRun = useFinishRun();

  async function handleFinish() {
    await finishRun();
    resetErrorBoundary();
  }

  return (
    <Screen
      footer={<ActionButton label={t('common.renderFailed.action')} onPress={resetErrorBoundary} />}
    >
      <CenteredMessage
        icon={TriangleAlert}
        color={colors.caution}
        title={t('common.renderFailed.title')}
        description={t(
          hasLiveRun ? 'common.renderFailed.runIsSafe' : 'common.renderFailed.dataIsSafe',
        )}
      >
        {hasLiveRun && (
          <ActionButton
            variant="outlined"
            label={t('common.renderFailed.finishRun')}
            onPress={handleFinish}
          />
        )}
      </CenteredMessage>
    </Screen>
  );
}
