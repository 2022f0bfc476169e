import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RACE_DISTANCES_M } from '@/domain/raceDistances';
import { AppText } from '@/shared/components/AppText';
import { GoalGapTag } from '@/shared/components/GoalGapTag';
import { LabelRow } from '@/shared/components/LabelRow';
import { useToday } from '@/shared/hooks/useToday';
import { colors, space } from '@/shared/theme/tokens';
import { formatDayAndMonth } from '@/shared/utils/formatDate';
import { formatDuration } from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';

import { PanelSection } from '../SectionedPanel';
import { PredictionSheet } from './PredictionSheet';

const INFO_ICON_SIZE = 16;

export function PredictionSummary({ goal, prediction, showsGap }) {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { halfSec, fullSec, source } = prediction;
  const isHalfGoal = goal.raceDistanceM === RACE_DISTANCES_M.half;
  const predictedSec = isHalfGoal ? halfSec : fullSec;
  const otherRaceText = isHalfGoal
    ? t('home.prediction.fullTime', { time: formatDuration(fullSec) })
    : t('home.prediction.halfTime', { time: formatDuration(halfSec) });
  const sourceText = t(`home.prediction.from.${source.kind}`, {
    date: source.localDate && formatDayAndMonth(source.localDate, today),
  });

  return (
    <>
      <PanelSection
        accessibilityHint={t('home.prediction.explanationHint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.section}
      >
        <LabelRow
          label={isHalfGoal ? t('home.prediction.halfLabel') : t('home.prediction.fullLabel')}
        >
          {showsGap && <GoalGapTag timeSec={predictedSec} targetTimeSec={goal.targetTimeSec} />}
        </LabelRow>
        <View style={styles.times}>
          <AppText variant="figureLarge">{formatDuration(predictedSec)}</AppText>
          <AppText variant="mono">
            {t('home.prediction.goalTime', { time: formatDuration(goal.targetTimeSec) })}
          </AppText>
        </View>
        <View style={styles.source}>
          <AppText variant="note" style={styles.sourceText}>
            {joinWithDots([otherRaceText, sourceText])}
          </AppText>
          <Info color={colors.textLabel} size={INFO_ICON_SIZE} />
        </View>
      </PanelSection>
      <PredictionSheet
        prediction={prediction}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.small,
  },
  source: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  sourceText: { flex: 1 },
});
