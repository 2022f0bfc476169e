import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { LabelRow } from '@/shared/components/LabelRow';
import { Panel } from '@/shared/components/Panel';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServiceMutation } from '@/shared/hooks/useServiceMutation';
import { colors, iconSizes, space } from '@/shared/theme/tokens';
import { formatSpeed, getUnitLabel } from '@/shared/utils/formatQuantity';

import { SummaryRow } from './SummaryRow';

function SpeedChangeRow({ kind, plannedSpeedKmh, speedKmh }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const step = t(`workout.steps.${kind}`);
  const planned = formatSpeed(plannedSpeedKmh, units);
  const actual = formatSpeed(speedKmh, units);
  return (
    <SummaryRow
      label={t('summary.keepSpeeds.row', { step, planned: planned.text, actual: actual.text })}
    >
      <AppText variant="bodyStrong" style={styles.step}>
        {step}
      </AppText>
      <AppText variant="mono">{planned.value}</AppText>
      <ArrowRight color={colors.textLabel} size={iconSizes.small} />
      <AppText variant="monoLarge">{actual.value}</AppText>
    </SummaryRow>
  );
}

/** Offers to make the speeds that the runner changed mid-run the plan's own. */
export function KeepSpeedsPanel({ speedChanges, workoutType, color }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const count = speedChanges.length;
  const { save, isSaving } = useServiceMutation(async ({ plan, showToast }) => {
    await plan.keepStepSpeeds(speedChanges, workoutType);
    showToast(t('summary.keepSpeeds.kept', { count }));
  });

  return (
    <Panel>
      <LabelRow label={t('summary.keepSpeeds.title', { count })}>
        <AppText variant="mono">{getUnitLabel('speed', units)}</AppText>
      </LabelRow>
      {speedChanges.map((change) => (
        <SpeedChangeRow key={change.kind} {...change} />
      ))}
      <AppText variant="note">{t('summary.keepSpeeds.description', { count })}</AppText>
      <ActionButton
        variant="outlined"
        size="minimum"
        accent={color}
        label={t('summary.keepSpeeds.action', { count })}
        isLoading={isSaving}
        onPress={save}
        style={styles.button}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  button: { marginTop: space.tiny },
});
