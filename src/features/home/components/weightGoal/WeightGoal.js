import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/shared/components/sheet/BottomSheet';

import { DistanceLeftPanel } from './DistanceLeftPanel';
import { TargetDateForm } from './TargetDateForm';
import { WeightAchievedPanel } from './WeightAchievedPanel';
import { WeightOverduePanel } from './WeightOverduePanel';

export function WeightGoal({ goal, progress }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      {progress.state === 'active' && <DistanceLeftPanel goal={goal} progress={progress} />}
      {progress.state === 'achieved' && <WeightAchievedPanel goal={goal} progress={progress} />}
      {progress.state === 'overdue' && (
        <WeightOverduePanel
          goal={goal}
          progress={progress}
          onPickDate={() => setIsSheetOpen(true)}
        />
      )}
      {/* Outside WeightOverduePanel, which unmounts before the sheet has finished closing. */}
      <BottomSheet isOpen={isSheetOpen} title={t('home.newDate.title')} onClose={closeSheet}>
        <TargetDateForm goal={goal} progress={progress} onSaved={closeSheet} />
      </BottomSheet>
    </>
  );
}
