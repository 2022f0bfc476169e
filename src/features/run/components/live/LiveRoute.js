import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Panel } from '@/shared/components/Panel';
import { RouteView } from '@/shared/components/route/RouteView';
import { colors, radii, space, touchSizes } from '@/shared/theme/tokens';

import { useRecorderState } from '../../hooks/useLiveRun';
import { useLocationAccess } from '../../hooks/useLocationAccess';

function BackgroundWarning() {
  const { t } = useTranslation();
  const { query } = useLocationAccess();
  if (query.data?.backgroundStatus !== 'denied') return null;
  return (
    <Panel accent={colors.caution} style={styles.warning}>
      <AppText variant="caption" color={colors.caution}>
        {t('run.background.warning')}
      </AppText>
    </Panel>
  );
}

function RecordedRoute() {
  const { t } = useTranslation();
  const route = useRecorderState((state) => state.route);
  return (
    <>
      <RouteView isLive route={route} style={StyleSheet.absoluteFill} />
      {route.length === 0 && <AppText align="center">{t('run.live.emptyRoute')}</AppText>}
    </>
  );
}

/** Fills the height that the figures leave. The warning overlays it, so it takes no more. */
export function LiveRoute() {
  return (
    <View style={styles.container}>
      <RecordedRoute />
      <BackgroundWarning />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', marginTop: space.tiny },
  warning: {
    position: 'absolute',
    top: space.small,
    left: space.small,
    // Leaves room for the button that switches between the map and the grid.
    right: touchSizes.minimum + 2 * space.small,
    paddingHorizontal: space.stack,
    paddingVertical: space.tiny,
    borderRadius: radii.control,
  },
});
