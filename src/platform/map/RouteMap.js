import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { colors, radii } from '@/shared/theme/tokens';

import { calculateRegion } from './calculateRegion';
import { DARK_MAP_STYLE } from './darkMapStyle';

const ROUTE_STROKE_WIDTH = 5;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Google Maps crashes when it is mounted without an API key. Apple Maps needs none. */
export function isMapAvailable() {
  return Platform.OS === 'ios' || Constants.expoConfig.extra.hasGoogleMapsApiKey;
}

function toCoordinate({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

function RouteMarker({ point, style }) {
  return (
    <Marker coordinate={toCoordinate(point)} anchor={CENTER_ANCHOR}>
      <View style={[styles.marker, style]} />
    </Marker>
  );
}

/** Keeps the whole route in view. Gestures are off, so that the screen around it can scroll. */
export function RouteMap({ polylines, isLive, onReady, style }) {
  const points = polylines.flat();
  if (points.length === 0) return null;

  return (
    <MapView
      region={calculateRegion(points)}
      userInterfaceStyle="dark"
      customMapStyle={DARK_MAP_STYLE}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      // Apple Maps never fires onMapLoaded.
      onMapReady={onReady}
      style={style}
    >
      <RouteMarker point={points[0]} style={styles.startMarker} />
      <RouteMarker point={points.at(-1)} style={isLive ? styles.liveMarker : styles.endMarker} />
      {/* Last, because on Android an inserted child overwrites the one at its index. */}
      {polylines.map((polyline, polylineIndex) => (
        <Polyline
          key={polylineIndex}
          coordinates={polyline.map(toCoordinate)}
          strokeColor={colors.brand}
          strokeWidth={ROUTE_STROKE_WIDTH}
          lineCap="round"
          lineJoin="round"
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  marker: { width: 18, height: 18, borderRadius: radii.pill, borderWidth: 3 },
  startMarker: { backgroundColor: colors.positive, borderColor: colors.background },
  liveMarker: { backgroundColor: colors.textPrimary, borderColor: colors.brand },
  endMarker: { backgroundColor: colors.textPrimary, borderColor: colors.background },
});
