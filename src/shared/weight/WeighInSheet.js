import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/shared/components/QueryContent';
import { BottomSheet } from '@/shared/components/sheet/BottomSheet';

import { useWeightHistory } from './useWeightHistory';
import { WeighInForm } from './WeighInForm';

// A separate component, so that the history loads only while the sheet is open.
function WeighInContent({ onSaved }) {
  const historyQuery = useWeightHistory();
  return (
    <QueryContent query={historyQuery}>
      {({ weighIns }) => <WeighInForm weighIns={weighIns} onSaved={onSaved} />}
    </QueryContent>
  );
}

/** Logs, corrects and deletes weigh-ins. */
export function WeighInSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={isOpen} title={t('weight.logWeight')} onClose={onClose}>
      <WeighInContent onSaved={onClose} />
    </BottomSheet>
  );
}
