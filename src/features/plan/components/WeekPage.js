import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { addLocalDays, DAYS_PER_WEEK } from '@/domain/calendar';
import { ActionButton } from '@/shared/components/ActionButton';
import { PageTitle } from '@/shared/components/PageTitle';
import { PlaceholderPanel } from '@/shared/components/PlaceholderPanel';
import { useProfile } from '@/shared/hooks/useProfile';
import { formatGoalTitle } from '@/shared/utils/formatGoal';

import { SwipeArea } from './SwipeArea';
import { WeekOverview } from './WeekOverview';
import { WeekSchedule } from './WeekSchedule';

/** onSelectWeek receives a weekStart, or null for whichever week is current. */
export function WeekPage({ week, onSelectWeek }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const isCurrent = week.state === 'current';
  const previousWeekStart = addLocalDays(week.weekStart, -DAYS_PER_WEEK);
  const nextWeekStart = addLocalDays(week.weekStart, DAYS_PER_WEEK);
  const isNextCurrent = nextWeekStart === week.currentWeekStart;
  const handlePrevious = week.weekNumber === 1 ? undefined : () => onSelectWeek(previousWeekStart);
  const handleNext = isCurrent
    ? undefined
    : () => onSelectWeek(isNextCurrent ? null : nextWeekStart);

  return (
    <>
      <PageTitle eyebrow={formatGoalTitle(week.goal, units)} title={t('common.tabs.plan')}>
        {!isCurrent && (
          <ActionButton
            variant="outlined"
            size="minimum"
            label={t('plan.today')}
            onPress={() => onSelectWeek(null)}
          />
        )}
      </PageTitle>
      <SwipeArea onSwipeLeft={handleNext} onSwipeRight={handlePrevious}>
        <WeekOverview week={week} onPrevious={handlePrevious} onNext={handleNext} />
        {isCurrent && week.goal.status === 'replaced' && (
          <PlaceholderPanel
            icon={CalendarClock}
            title={t('plan.newGoal.title')}
            description={t('plan.newGoal.description')}
          />
        )}
        <WeekSchedule week={week} />
      </SwipeArea>
    </>
  );
}
