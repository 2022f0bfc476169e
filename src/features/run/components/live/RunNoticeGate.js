import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/shared/components/ActionButton';
import { useServices } from '@/shared/hooks/useServices';
import { colors } from '@/shared/theme/tokens';
import { formatInstant } from '@/shared/utils/formatDate';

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

function InterruptionNotice() {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const { canCountGap, stoppedAtMs } = useLiveRun((run) => run.interruption);
  const time = formatInstant(stoppedAtMs, 'time');
  return (
    <NoticePanel
      icon={History}
      color={colors.info}
      title={t('run.recovered.title')}
      description={
        canCountGap
          ? t('run.recovered.gapDescription', { time })
          : t('run.recovered.description', { time })
      }
    >
      {canCountGap && (
        <ActionButton
          size="running"
          accent={colors.info}
          label={t('run.recovered.keptRunning')}
          onPress={recorder.countInterruption}
        />
      )}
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
