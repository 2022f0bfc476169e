import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseLocalDate } from '@/domain/calendar';
import { PAST_RUN_DURATION_LIMITS_SEC } from '@/domain/history/runEdits';
import { MS_PER_SECOND, SECONDS_PER_HOUR } from '@/domain/units';
import { ActionButton } from '@/shared/components/ActionButton';
import { NumberField } from '@/shared/components/form/NumberField';
import { UnsavedChangesGuard } from '@/shared/components/form/UnsavedChangesGuard';
import { PageTitle } from '@/shared/components/PageTitle';
import { Screen } from '@/shared/components/Screen';
import { TopBar } from '@/shared/components/TopBar';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { useServices } from '@/shared/hooks/useServices';
import { parseDecimal, toDurationTexts } from '@/shared/utils/parseInput';
import { createInclineRule } from '@/shared/utils/validateInput';

import { RunDistanceField } from '../components/entry/RunDistanceField';
import { RunDurationField } from '../components/entry/RunDurationField';
import { RunStartFields } from '../components/entry/RunStartFields';
import { combineDateAndTime, parseDistanceM, parseRunDurationSec } from '../utils/runEntryRules';

// A past run cannot start now, and most last under an hour.
const DEFAULT_START_OFFSET_MS = SECONDS_PER_HOUR * MS_PER_SECOND;

function createDefaultValues(nowMs, localDate) {
  const time = new Date(nowMs - DEFAULT_START_OFFSET_MS);
  const date = localDate ? parseLocalDate(localDate) : time;
  return { date, time, duration: toDurationTexts(null), distance: '', incline: '0' };
}

function getDurationSec({ duration }) {
  return parseRunDurationSec(duration, PAST_RUN_DURATION_LIMITS_SEC);
}

function parseEntry(formValues, units) {
  return {
    startedAtMs: combineDateAndTime(formValues.date, formValues.time),
    durationSec: getDurationSec(formValues),
    distanceM: parseDistanceM(formValues.distance, units),
    inclinePct: parseDecimal(formValues.incline).value,
  };
}

export function AddRunScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { clock } = useServices().platform;
  const [defaultValues] = useState(() =>
    createDefaultValues(clock.getTimeMs(), route.params?.localDate),
  );
  const { control, handleSubmit } = useForm({ defaultValues });
  const { save, isSaving } = useServiceMutation(
    ({ history }, formValues) => history.addPastRun(parseEntry(formValues, units)),
    { onSuccess: (runId) => navigation.replace('RunSummary', { runId, isNew: true }) },
  );

  return (
    <Screen
      topBar={<TopBar backIcon={X} backLabel={t('common.close')} onBack={navigation.goBack} />}
      footer={
        <ActionButton
          label={t('summary.addRun.action')}
          isLoading={isSaving}
          onPress={handleSubmit(save)}
        />
      }
    >
      <PageTitle title={t('summary.addRun.title')} description={t('summary.addRun.description')} />
      <RunStartFields control={control} />
      <RunDurationField
        control={control}
        limitsSec={PAST_RUN_DURATION_LIMITS_SEC}
        deps="distance"
      />
      <RunDistanceField control={control} getDurationSec={getDurationSec} />
      <NumberField
        control={control}
        name="incline"
        isSigned
        label={t('summary.incline')}
        unit={t('units.percent')}
        hint={t('summary.addRun.inclineHint')}
        validate={createInclineRule()}
      />
      <UnsavedChangesGuard control={control} />
    </Screen>
  );
}
