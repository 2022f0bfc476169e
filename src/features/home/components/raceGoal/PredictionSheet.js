import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/components/AppText';
import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { MetricRow } from '@/shared/components/MetricRow';
import { RowChevron } from '@/shared/components/RowChevron';
import { BottomSheet } from '@/shared/components/sheet/BottomSheet';
import { SheetBody } from '@/shared/components/sheet/SheetBody';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { colors } from '@/shared/theme/tokens';
import { formatDayAndMonth } from '@/shared/utils/formatDate';
import { formatDuration, formatRunDistance } from '@/shared/utils/formatQuantity';
import { joinWithDots } from '@/shared/utils/formatText';

/** Explains `prediction` and links to its source: a run, or the form with the entered 5K time. */
export function PredictionSheet({ prediction: { halfSec, fullSec, source }, isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useProfile();
  const today = useToday();

  function handleSourcePress() {
    onClose();
    if (source.kind === 'entered') navigation.navigate('EditFitness');
    else navigation.navigate('RunSummary', { runId: source.runId });
  }

  return (
    <BottomSheet isOpen={isOpen} title={t('home.prediction.sheet.title')} onClose={onClose}>
      <SheetBody>
        <MetricRow
          variant="figure"
          metrics={[
            { label: t('workout.races.half'), value: formatDuration(halfSec) },
            { label: t('workout.races.full'), value: formatDuration(fullSec) },
          ]}
        />
        <IconRowPanel
          icon={Timer}
          color={colors.info}
          eyebrow={t('home.prediction.sheet.sourceLabel')}
          title={t(`home.prediction.sheet.sources.${source.kind}`, {
            date: source.localDate && formatDayAndMonth(source.localDate, today),
          })}
          metrics={joinWithDots([
            formatRunDistance(source.distanceM, units).text,
            formatDuration(source.durationSec),
          ])}
          onPress={handleSourcePress}
        >
          <RowChevron />
        </IconRowPanel>
        <AppText variant="note">{t('home.prediction.sheet.method')}</AppText>
        <AppText variant="note">{t('home.prediction.sheet.marathonCaveat')}</AppText>
      </SheetBody>
    </BottomSheet>
  );
}
