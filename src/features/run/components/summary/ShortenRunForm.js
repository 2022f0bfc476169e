import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findMinDurationSec, truncateRun } from '@/domain/history/runEdits';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { SheetBody } from '@/shared/components/sheet/SheetBody';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { formatCalories, formatRunDistance } from '@/shared/utils/formatQuantity';
import { toDurationTexts } from '@/shared/utils/parseInput';

import { parseRunDurationSec } from '../../utils/runEntryRules';
import { RunDurationField } from '../entry/RunDurationField';

export function ShortenRunForm({ run, segments, onDone }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { control, handleSubmit } = useForm({
    defaultValues: { duration: toDurationTexts(run.durationSec) },
  });
  const limitsSec = { min: findMinDurationSec(run, segments), max: run.durationSec };
  const durationSec = parseRunDurationSec(useWatch({ control, name: 'duration' }), limitsSec);
  const { save, isSaving } = useServiceMutation(
    ({ history }) => history.shortenRun({ runId: run.id, durationSec }),
    { onSuccess: onDone },
  );

  function formatHint() {
    const { distanceM, kcal } = truncateRun(run, segments, durationSec);
    return t('summary.shorten.hint', {
      distance: formatRunDistance(distanceM, units).text,
      calories: formatCalories(kcal).text,
    });
  }

  return (
    <SheetBody
      footer={
        <ActionButton
          label={t('summary.shorten.confirm')}
          isLoading={isSaving}
          onPress={handleSubmit(save)}
        />
      }
    >
      <AppText>{t('summary.shorten.description')}</AppText>
      <RunDurationField
        control={control}
        limitsSec={limitsSec}
        hint={durationSec === null ? undefined : formatHint()}
      />
    </SheetBody>
  );
}
