import calculateHaversineM from 'haversine-distance';
import Grid from 'lucide-react-native/icons/grid-3x3';
import MapIcon from 'lucide-react-native/icons/map';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { splitIntoPolylines } from '@/domain/route';
import { useProfile } from '@/shared/hooks/useProfile';
import { useServices } from '@/shared/hooks/useServices';
import { space } from '@/shared/theme/tokens';
import { formatRunDistance } from '@/shared/utils/formatQuantity';

import { Panel } from '../Panel';
import { RoundIconButton } from '../RoundIconButton';
import { RouteGrid } from './RouteGrid';

// A redraw processes every point. Waiting for this much growth keeps the cost per fix constant.
const REDRAW_GROWTH_RATIO = 0.01;

function useThrottledRoute(route) {
  const [drawnRoute, setDrawnRoute] = useState(route);
  const changedPointCount = Math.abs(route.length - drawnRoute.length);
  if (changedPointCount > drawnRoute.length * REDRAW_GROWTH_RATIO) setDrawnRoute(route);
  return drawnRoute;
}

function useRouteDescription(route, isLive) {
  const { t } = useTranslation();
  const { units } = useProfile();
  if (route.length === 0) return t('summary.route.empty');
  const distance = formatRunDistance(calculateHaversineM(route[0], route.at(-1)), units).text;
  return t(isLive ? 'summary.route.live' : 'summary.route.finished', { distance });
}

const RoutePanel = memo(function RoutePanel({ route, isLive, style }) {
  const { t } = useTranslation();
  const { RouteMap } = useServices().platform;
  const description = useRouteDescription(route, isLive);
  const [isMapReady, setIsMapReady] = useState(false);
  const [isGridPreferred, setIsGridPreferred] = useState(false);

  return (
    <Panel style={[styles.panel, style]}>
      <View accessible role="img" aria-label={description} style={styles.fill}>
        {/* The map stays mounted under the grid, because it only becomes ready once it has a size. */}
        {RouteMap && route.length > 0 && (
          <RouteMap
            polylines={splitIntoPolylines(route)}
            isLive={isLive}
            onReady={() => setIsMapReady(true)}
            style={styles.fill}
          />
        )}
        {(!isMapReady || isGridPreferred) && <RouteGrid route={route} />}
      </View>
      {isMapReady && (
        <View style={styles.toggle}>
          <RoundIconButton
            icon={isGridPreferred ? MapIcon : Grid}
            label={t(isGridPreferred ? 'summary.route.showMap' : 'summary.route.showGrid')}
            onPress={() => setIsGridPreferred(!isGridPreferred)}
          />
        </View>
      )}
    </Panel>
  );
});

/** Shows `route` on the platform's map once that is ready, else on a grid. `style` sets its size. */
export function RouteView({ route, isLive = false, style }) {
  const throttledRoute = useThrottledRoute(route);
  return <RoutePanel route={isLive ? throttledRoute : route} isLive={isLive} style={style} />;
}

const styles = StyleSheet.create({
  panel: { padding: 0 },
  fill: { flex: 1 },
  toggle: { position: 'absolute', top: space.small, right: space.small },
});
