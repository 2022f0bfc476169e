import { useTranslation } from 'react-i18next';

import { RACE_DISTANCES_M } from '@/domain/raceDistances';
import { calculateDurationSec } from '@/domain/speed';
import { GoalGapTag } from '@/shared/components/GoalGapTag';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { ListPanel } from '@/shared/components/ListPanel';
import { formatRaceName } from '@/shared/utils/formatWorkout';

import { TimeRow } from './TimeRow';

/** Lists the time of each race at a constant speedKmh, which is null while the input is invalid. */
export function FinishTimes({ speedKmh, raceGoal }) {
  const { t } = useTranslation();
  return (
    <>
      <GroupHeading>{t('tools.speedPace.finishTimes')}</GroupHeading>
      <ListPanel>
        {Object.values(RACE_DISTANCES_M).map((distanceM) => {
          const durationSec = speedKmh === null ? null : calculateDurationSec(distanceM, speedKmh);
          return (
            <TimeRow key={distanceM} title={formatRaceName(distanceM)} durationSec={durationSec}>
              {durationSec !== null && distanceM === raceGoal?.distanceM && (
                <GoalGapTag timeSec={durationSec} targetTimeSec={raceGoal.durationSec} />
              )}
            </TimeRow>
          );
        })}
      </ListPanel>
    </>
  );
}
