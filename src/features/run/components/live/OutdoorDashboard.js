import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLiveRun, useRecorderState } from '@/features/run/hooks/useLiveRun';
import { useLocationAccess } from '@/features/run/hooks/useLocationAccess';
import { AppText } from '@/shared/components/AppText';
import { RouteView } from '@/shared/components/route/RouteView';
import { colors, space } from '@/shared/theme/tokens';

import { GuidancePanel } from './GuidancePanel';
import { LiveDistance, LiveFigureGrid } from './LiveFigures';
import { RunNoticeGate } from './RunNoticeGate';

function LiveRoute() {
  const { t } = useTranslation();
  const route = useRecorderState((state) => state.route);
  return (
    <View style={styles.routeArea}>
      <RouteView isLive route={route} style={StyleSheet.absoluteFill} />
      {route.length === 0 && <AppText align="center">{t('run.live.emptyRoute')}</AppText>}
    </View>
  );
}

function BackgroundWarning() {
  const { t } = useTranslation();
  const { query } = useLocationAccess();
  if (query.data?.backgroundStatus !== 'denied') return null;
  return (
    <AppText variant="noteStrong" color={colors.caution} align="center">
      {t('run.background.warning')}
    </AppText>
  );
}

export function OutdoorDashboard({ isCompact }) {
  const hasPanel = useLiveRun((run) =>
    Boolean(run.guidance || run.interruption || run.hasFinishFailed),
  );
  return (
    <>
      <LiveRoute />
      <LiveDistance isLarge={!isCompact && !hasPanel} />
      <LiveFigureGrid layout={isCompact && hasPanel ? 'smallRow' : 'twoColumns'} />
      <RunNoticeGate>
        <GuidancePanel hasProfile={!isCompact} />
        <BackgroundWarning />
      </RunNoticeGate>
    </>
  );
}

const styles = StyleSheet.create({
  routeArea: { flex: 1, justifyContent: 'center', marginTop: space.tiny },
});
