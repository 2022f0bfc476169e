import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/shared/hooks/useToday';
import { colors } from '@/shared/theme/tokens';
import { formatDate, formatDayAndMonth } from '@/shared/utils/formatDate';
import { formatDuration } from '@/shared/utils/formatQuantity';

import { FooterRow } from '../FooterRow';
import { GoalAchievedPanel } from '../GoalAchievedPanel';
import { GoalOutcomePanel } from '../GoalOutcomePanel';
import { SectionedPanel } from '../SectionedPanel';
import { PredictionPrompt } from './PredictionPrompt';
import { PredictionSummary } from './PredictionSummary';

function RaceOutcome({ goal, progress: { goalEffort, raceRun, isRaceFinished } }) {
  const { t } = useTranslation();
  const today = useToday();

  if (goalEffort) {
    return (
      <GoalAchievedPanel
        goal={goal}
        description={t('home.raceGoal.achieved', {
          time: formatDuration(goalEffort.durationSec),
          date: formatDayAndMonth(goalEffort.localDate, today),
        })}
      />
    );
  }
  if (!isRaceFinished) return null;
  return (
    <GoalOutcomePanel
      icon={Flag}
      accent={colors.brand}
      label={t('home.raceGoal.over.label', { date: formatDayAndMonth(goal.targetDate, today) })}
      title={
        raceRun
          ? t('home.raceGoal.over.result', { time: formatDuration(raceRun.durationSec) })
          : t('home.raceGoal.over.title')
      }
      description={t('home.raceGoal.over.description')}
    />
  );
}

function RaceCountdown({ raceDate, daysToRace }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <FooterRow
      icon={Flag}
      color={colors.brand}
      title={t('home.raceGoal.countdown', { count: daysToRace })}
      description={`${formatDate(raceDate, 'shortWeekday')} ${formatDayAndMonth(raceDate, today)}`}
    />
  );
}

export function RaceGoal({ goal, progress }) {
  const { prediction, isRaceFinished, daysToRace } = progress;
  return (
    <>
      <RaceOutcome goal={goal} progress={progress} />
      <SectionedPanel>
        {prediction ? (
          <PredictionSummary goal={goal} prediction={prediction} showsGap={!isRaceFinished} />
        ) : (
          <PredictionPrompt goal={goal} />
        )}
        {daysToRace > 0 && <RaceCountdown raceDate={goal.targetDate} daysToRace={daysToRace} />}
      </SectionedPanel>
    </>
  );
}
