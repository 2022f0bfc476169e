import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundIconButton } from '@/shared/components/RoundIconButton';
import { ConfirmationSheet } from '@/shared/components/sheet/ConfirmationSheet';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { useToday } from '@/shared/hooks/useToday';
import { formatDayAndMonth } from '@/shared/utils/formatDate';
import { formatRunDistance } from '@/shared/utils/formatQuantity';

export function DeleteRunButton({ run, onDeleted }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { save, isSaving } = useServiceMutation(({ history }) => history.deleteRun(run.id), {
    onSuccess: onDeleted,
  });

  return (
    <>
      <RoundIconButton
        icon={Trash}
        label={t('summary.delete.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        isDestructive
        title={t('summary.delete.title')}
        description={t('summary.delete.description', {
          distance: formatRunDistance(run.distanceM, units).text,
          date: formatDayAndMonth(run.localDate, today),
        })}
        confirmLabel={t('summary.delete.confirm')}
        isConfirming={isSaving}
        onConfirm={save}
        onCancel={() => setIsSheetOpen(false)}
      />
    </>
  );
}
