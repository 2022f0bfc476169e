import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { StepMarker } from '@/shared/components/workout/StepMarker';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors } from '@/shared/theme/tokens';
import { getUnitLabel } from '@/shared/utils/formatQuantity';
import { formatStepLength } from '@/shared/utils/formatWorkout';

import { ExpandablePanel } from './ExpandablePanel';
import { SummaryHeaderRow, SummaryRow } from './SummaryRow';
import { formatStepSpeed } from '../../utils/formatStepSpeed';

const MAX_COLLAPSED_ROW_COUNT = 11;

/** Formats a step as planned or as run. Both are measured in the planned dimension. */
function formatEffort({ speedKmh, distanceM, durationSec }, { planned, mode, units }) {
  return {
    speed: formatStepSpeed({ speedKmh }, { mode, units }),
    lengthText: formatStepLength(
      planned.distanceM ? { distanceM, durationSec } : { durationSec },
      units,
    ),
  };
}

function EffortCell({ speed, lengthText, color }) {
  return (
    <View style={styles.column}>
      <AppText variant="monoStrong" align="right" color={color}>
        {speed.value}
      </AppText>
      <AppText variant="monoSmall" align="right">
        {lengthText}
      </AppText>
    </View>
  );
}

function StepResultRow({ planned, actual, mode, color }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const kindName = t(`workout.steps.${planned.kind}`);
  const name = planned.repeatCount ? `${kindName} ${planned.repeatIndex + 1}` : kindName;
  const plannedEffort = formatEffort(planned, { planned, mode, units });
  const actualEffort = actual && formatEffort(actual, { planned, mode, units });
  const labelKey = actual ? 'summary.steps.row' : 'summary.steps.notRunRow';

  return (
    <SummaryRow label={t(labelKey, { name, planned: plannedEffort, actual: actualEffort })}>
      <StepMarker step={planned} color={color} />
      <AppText variant="noteStrong" style={styles.name}>
        {name}
      </AppText>
      <EffortCell {...plannedEffort} color={colors.textSecondary} />
      {actualEffort ? (
        <EffortCell {...actualEffort} />
      ) : (
        <AppText variant="caption" align="right" color={colors.textLabel} style={styles.column}>
          {t('summary.steps.notRun')}
        </AppText>
      )}
    </SummaryRow>
  );
}

/** Lists each step of a guided run as planned and as run: by speed, or outdoors by pace. */
export function StepsPanel({ stepResults, mode, color }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const paceUnit = t('summary.paceUnit', { unit: getUnitLabel('pace', units) });
  const reachedStepCount = stepResults.findLastIndex((result) => result.actual !== null) + 1;

  return (
    <ExpandablePanel
      title={t('summary.steps.title')}
      unit={mode === 'treadmill' ? getUnitLabel('speed', units) : paceUnit}
      header={
        <SummaryHeaderRow
          titles={[t('summary.steps.planned'), t('summary.steps.actual')]}
          columnStyle={styles.column}
        />
      }
      rows={stepResults.map((result, stepIndex) => (
        <StepResultRow key={stepIndex} {...result} mode={mode} color={color} />
      ))}
      collapsedRowCount={Math.min(reachedStepCount, MAX_COLLAPSED_ROW_COUNT)}
    />
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  column: { minWidth: '24%' },
});
