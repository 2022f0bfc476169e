import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { RACE_DISTANCES_M } from '@/domain/raceDistances';
import { ChoiceChips } from '@/shared/components/ChoiceChips';
import { ChoiceField } from '@/shared/components/form/ChoiceField';
import { MultipartField } from '@/shared/components/form/MultipartField';
import { NumberField } from '@/shared/components/form/NumberField';
import { GroupHeading } from '@/shared/components/GroupHeading';
import { ListPanel } from '@/shared/components/ListPanel';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors } from '@/shared/theme/tokens';
import {
  formatDistance,
  formatDuration,
  formatPace,
  formatSpeed,
  getUnitLabel,
} from '@/shared/utils/formatQuantity';
import { preventBreaksAfterNumbers } from '@/shared/utils/formatText';

import { ResultPanel } from './ResultPanel';
import { TimeRow } from './TimeRow';
import { useGoalPaceForm } from '../hooks/useGoalPaceForm';

const DISTANCE_KEYS = [...Object.keys(RACE_DISTANCES_M), 'custom'];

function formatResult({ speedKmh, treadmillSpeedKmh, treadmillDurationSec }, units) {
  return {
    quantity: formatPace(speedKmh, units),
    sentence: {
      textKey: 'tools.goalPace.treadmillSpeed',
      values: {
        speed: preventBreaksAfterNumbers(formatSpeed(treadmillSpeedKmh, units).text),
        time: formatDuration(treadmillDurationSec),
      },
    },
  };
}

export function GoalPaceCalculator({ raceGoal }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { control, rules, isCustomDistance, goalPace } = useGoalPaceForm(raceGoal);

  return (
    <>
      <ResultPanel
        icon={Flag}
        color={colors.info}
        label={t('tools.goalPace.requiredPace')}
        result={goalPace && formatResult(goalPace, units)}
        prompt={t('tools.goalPace.prompt')}
      />
      <ChoiceField
        control={control}
        name="distanceKey"
        deps="goalTime"
        label={t('tools.goalPace.distance')}
        selector={ChoiceChips}
        options={DISTANCE_KEYS.map((key) => ({
          value: key,
          label: t(`tools.goalPace.distances.${key}`),
        }))}
      />
      {isCustomDistance && (
        <NumberField
          control={control}
          name="customDistance"
          deps="goalTime"
          validate={rules.customDistance}
          label={t('tools.goalPace.customDistance')}
          unit={getUnitLabel('distance', units)}
        />
      )}
      <MultipartField
        control={control}
        name="goalTime"
        validate={rules.goalTime}
        label={t('tools.goalPace.goalTime')}
        partNames={['hours', 'minutes', 'seconds']}
      />
      {goalPace?.splits.length > 0 && (
        <>
          <GroupHeading>{t('tools.goalPace.splits')}</GroupHeading>
          <ListPanel>
            {goalPace.splits.map(({ distanceM, elapsedSec }) => (
              <TimeRow
                key={distanceM}
                title={formatDistance(distanceM, units, 0).text}
                durationSec={elapsedSec}
              />
            ))}
          </ListPanel>
        </>
      )}
    </>
  );
}
