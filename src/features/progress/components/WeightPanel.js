import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DECIMAL_TICK_STEPS } from '@/domain/progress/chartAxis';
import { fromDisplayWeight, toRoundedDisplayWeight } from '@/domain/units';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { Panel } from '@/shared/components/Panel';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors } from '@/shared/theme/tokens';
import { formatNumber, formatWeight } from '@/shared/utils/formatQuantity';
import { WeighInSheet } from '@/shared/weight/WeighInSheet';

import { ChartHeader } from './charts/ChartHeader';
import { TrendChange } from './charts/TrendChange';
import { TrendChart } from './charts/TrendChart';

/** weighIns has at least one entry, oldest first. targetWeightKg is null for a race goal. */
export function WeightPanel({ weighIns, targetWeightKg }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('progress.weight.name');

  // Chart values are weights as displayed, so that ticks are round in pounds too.
  const formatValue = (value) => formatWeight(fromDisplayWeight(value, units), units).text;
  const points = weighIns.map(({ localDate, weightKg }) => ({
    localDate,
    value: toRoundedDisplayWeight(weightKg, units),
  }));
  const target = targetWeightKg && {
    value: toRoundedDisplayWeight(targetWeightKg, units),
    label: t('progress.weight.target', { weight: formatWeight(targetWeightKg, units).text }),
  };

  return (
    <Panel>
      <ChartHeader
        label={title}
        quantity={formatWeight(weighIns.at(-1).weightKg, units)}
        detail={
          <TrendChange
            points={points}
            decreaseKey="progress.weight.down"
            increaseKey="progress.weight.up"
            formatValue={formatValue}
          />
        }
      >
        <ActionButton
          variant="outlined"
          size="minimum"
          icon={Plus}
          label={t('progress.weight.log')}
          accessibilityLabel={t('weight.logWeight')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChartHeader>
      {(points.length > 1 || target) && (
        <TrendChart
          title={title}
          points={points}
          target={target}
          color={colors.highlight}
          tickSteps={DECIMAL_TICK_STEPS}
          formatTick={formatNumber}
          formatValue={formatValue}
        />
      )}
      {points.length === 1 && <AppText variant="note">{t('progress.weight.prompt')}</AppText>}
      <WeighInSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Panel>
  );
}
