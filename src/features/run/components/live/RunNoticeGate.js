import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/shared/components/ActionButton';
import { colors } from '@/shared/theme/tokens';

import { InterruptionNotice } from './InterruptionNotice';
import { useFinishRun } from '../../hooks/useFinishRun';
import { useLiveRun } from '../../hooks/useLiveRun';
import { NoticePanel } from '../NoticePanel';

function FailedFinishNotice() {
  const { t } = useTranslation();
  const finishRun = useFinishRun();
  return (
    <NoticePanel
      icon={CircleAlert}
      color={colors.destructive}
      title={t('run.failedFinish.title')}
      description={t('run.failedFinish.description')}
    >
      <ActionButton size="running" label={t('common.retry')} onPress={finishRun} />
    </NoticePanel>
  );
}

/** Shows `children`, unless the run was recovered or failed to finish and awaits a decision. */
export function RunNoticeGate({ children }) {
  const hasFinishFailed = useLiveRun((run) => run.hasFinishFailed);
  const isInterrupted = useLiveRun((run) => run.interruption !== null);
  if (hasFinishFailed) return <FailedFinishNotice />;
  return isInterrupted ? <InterruptionNotice /> : children;
}
