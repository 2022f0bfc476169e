import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { calculateDistanceM } from '@/domain/speed';
import { MS_PER_SECOND } from '@/domain/units';
import { ActionButton } from '@/shared/components/ActionButton';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useServices } from '@/shared/hooks/useServices';
import { colors } from '@/shared/theme/tokens';
import { formatInstant } from '@/shared/utils/formatDate';
import { formatDistance, formatEstimatedDuration } from '@/shared/utils/formatQuantity';

import { useLiveRun } from '../../hooks/useLiveRun';
import { NoticePanel } from '../NoticePanel';

/** Returns the time and the distance that counting the gap since stoppedAtMs would add. */
function useGapTexts(stoppedAtMs) {
  const { units } = useProfile();
  const { getTimeMs } = useServices().platform.clock;
  const speedKmh = useLiveRun((run) => run.speedKmh);
  // A paused run does not tick. As a query, the time reloads when the app returns to the foreground.
  const { data: nowMs } = useServiceQuery(['getTimeMs'], getTimeMs, { initialData: getTimeMs });
  const gapSec = Math.max(0, nowMs - stoppedAtMs) / MS_PER_SECOND;
  return {
    duration: formatEstimatedDuration(gapSec).text,
    distance: formatDistance(calculateDistanceM(speedKmh, gapSec), units).text,
  };
}

export function InterruptionNotice() {
  const { t } = useTranslation();
  const { recorder } = useServices();
  const { canCountGap, stoppedAtMs } = useLiveRun((run) => run.interruption);
  const gapTexts = useGapTexts(stoppedAtMs);
  const descriptionKey = canCountGap ? 'run.recovered.gapDescription' : 'run.recovered.description';

  return (
    <NoticePanel
      icon={History}
      color={colors.info}
      title={t('run.recovered.title')}
      description={t(descriptionKey, { time: formatInstant(stoppedAtMs, 'time'), ...gapTexts })}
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
