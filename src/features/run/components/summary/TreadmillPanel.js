import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSegmentDurationSec, sumSegmentDistanceM } from '@/domain/segments';
import { calculateSpeedKmh } from '@/domain/speed';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { LabelRow } from '@/shared/components/LabelRow';
import { Metric } from '@/shared/components/Metric';
import { Panel } from '@/shared/components/Panel';
import { BottomSheet } from '@/shared/components/sheet/BottomSheet';
import { SpeedProfile } from '@/shared/components/workout/SpeedProfile';
import { useProfile } from '@/shared/hooks/useProfile';
import { space } from '@/shared/theme/tokens';
import { formatIncline, formatRunDistance, formatSpeed } from '@/shared/utils/formatQuantity';

import { EditDistanceForm } from './EditDistanceForm';
import { ShortenRunForm } from './ShortenRunForm';

const SPEED_PROFILE_HEIGHT = 56;

function toStep(segment) {
  return { speedKmh: segment.speedKmh, durationSec: getSegmentDurationSec(segment) };
}

/** Says so when the totals were typed in or corrected instead of recorded. */
function SourceNote({ run, segments }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  if (!run.isRecorded) {
    const incline = formatIncline(segments[0].inclinePct).text;
    return <AppText variant="note">{t('summary.treadmill.added', { incline })}</AppText>;
  }
  const distance = formatRunDistance(sumSegmentDistanceM(segments), units).text;
  if (distance === formatRunDistance(run.distanceM, units).text) return null;
  return <AppText variant="note">{t('summary.treadmill.corrected', { distance })}</AppText>;
}

function CorrectionButton({ icon, label, sheetTitle, form: Form, ...formProps }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const handleClose = () => setIsSheetOpen(false);
  return (
    <>
      <ActionButton
        variant="outlined"
        size="minimum"
        icon={icon}
        label={label}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      <BottomSheet isOpen={isSheetOpen} title={sheetTitle} onClose={handleClose}>
        <Form {...formProps} onDone={handleClose} />
      </BottomSheet>
    </>
  );
}

/** The speed profile as run, with the two corrections that a treadmill run allows. */
export function TreadmillPanel({ run, segments, color }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  return (
    <Panel style={styles.panel}>
      <LabelRow label={t('summary.treadmill.averageSpeed')}>
        <Metric {...formatSpeed(calculateSpeedKmh(run.distanceM, run.durationSec), units)} />
      </LabelRow>
      {segments.length > 1 && (
        <SpeedProfile steps={segments.map(toStep)} color={color} height={SPEED_PROFILE_HEIGHT} />
      )}
      <SourceNote run={run} segments={segments} />
      <View style={styles.buttons}>
        <CorrectionButton
          icon={Pencil}
          label={t('summary.editDistance.action')}
          sheetTitle={t('summary.editDistance.title')}
          form={EditDistanceForm}
          run={run}
        />
        <CorrectionButton
          icon={Scissors}
          label={t('summary.shorten.action')}
          sheetTitle={t('summary.shorten.title')}
          form={ShortenRunForm}
          run={run}
          segments={segments}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.medium },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  button: { flexGrow: 1 },
});
