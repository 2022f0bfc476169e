import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getWeekStart } from '@/domain/calendar';
import { listMoveTargets } from '@/domain/plan/rearrangeWorkouts';
import { ActionButton } from '@/shared/components/ActionButton';
import { useGuardedPress } from '@/shared/components/DoubleTapGuard';
import { ListPanel } from '@/shared/components/ListPanel';
import { ListRow } from '@/shared/components/ListRow';
import { BottomSheet } from '@/shared/components/sheet/BottomSheet';
import { SheetBody } from '@/shared/components/sheet/SheetBody';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { useToday } from '@/shared/hooks/useToday';

import { usePlanWeek } from '../hooks/usePlanWeek';
import { formatDayName } from '../utils/formatDayName';

function MoveTargetRow({ target: { localDate, dayWorkouts }, onPress }) {
  const { t } = useTranslation();
  const handlePress = useGuardedPress(onPress);
  const title = formatDayName(localDate, useToday());
  const [displacedWorkout] = dayWorkouts;
  const detail = displacedWorkout
    ? t('plan.move.swapWith', { workout: t(`workout.types.${displacedWorkout.type}`) })
    : t('plan.move.restDay');

  return (
    <ListRow
      title={title}
      detail={detail}
      aria-label={`${title}, ${detail}`}
      onPress={handlePress}
    />
  );
}

/** Opens a sheet of the days to which `workout` can move. Renders nothing if there is none. */
export function MoveWorkoutButton({ workout }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const { data: week } = usePlanWeek(getWeekStart(workout.localDate));
  const { save } = useServiceMutation(
    ({ plan }, day) => plan.moveWorkout({ workoutId: workout.id, day }),
    { onSuccess: closeSheet },
  );

  const targets = week ? listMoveTargets(week, workout, today) : [];
  if (targets.length === 0) return null;

  return (
    <>
      <ActionButton
        variant="outlined"
        size="minimum"
        icon={Calendar}
        label={t('plan.move.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet isOpen={isSheetOpen} title={t('plan.move.title')} onClose={closeSheet}>
        <SheetBody>
          <ListPanel>
            {targets.map((target) => (
              <MoveTargetRow key={target.day} target={target} onPress={() => save(target.day)} />
            ))}
          </ListPanel>
        </SheetBody>
      </BottomSheet>
    </>
  );
}
