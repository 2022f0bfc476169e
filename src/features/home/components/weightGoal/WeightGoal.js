import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/shared/components/sheet/BottomSheet';
import { WeighInSheet } from '@/shared/weight/WeighInSheet';

import { DistanceLeftPanel } from './DistanceLeftPanel';
import { TargetDateForm } from './TargetDateForm';
import { WeighInRow } from './WeighInRow';
import { WeightAchievedPanel } from './WeightAchievedPanel';
import { WeightOverduePanel } from './WeightOverduePanel';

const PANELS_BY_STATE = {
  active: DistanceLeftPanel,
  achieved: WeightAchievedPanel,
  weightReached: WeightAchievedPanel,
  overdue: WeightOverduePanel,
};

export function WeightGoal({ goal, progress }) {
  const { t } = useTranslation();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const GoalPanel = PANELS_BY_STATE[progress.state];
  return (
    <>
      <GoalPanel goal={goal} progress={progress} onPickDate={() => setOpenSheetName('targetDate')}>
        <WeighInRow goal={goal} onLogWeight={() => setOpenSheetName('weighIn')} />
      </GoalPanel>
      {/* Outside GoalPanel, which a save can replace before the sheet has finished closing. */}
      <WeighInSheet isOpen={openSheetName === 'weighIn'} onClose={closeSheet} />
      <BottomSheet
        isOpen={openSheetName === 'targetDate'}
        title={t('home.newDate.title')}
        onClose={closeSheet}
      >
        <TargetDateForm goal={goal} progress={progress} onSaved={closeSheet} />
      </BottomSheet>
    </>
  );
}
