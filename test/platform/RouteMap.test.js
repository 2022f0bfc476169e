import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { isMapAvailable, RouteMap } from '@/platform/map/RouteMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Marker: jest.fn(),
  Polyline: jest.fn(),
}));

const START_POINT = { lat: 51.5, lon: -0.2 };
const PAUSE_POINT = { lat: 51.52, lon: -0.2 };
const RESUME_POINT = { lat: 51.54, lon: -0.1 };
const END_POINT = { lat: 51.6, lon: 0 };
const ROUTE_WITH_PAUSE = [
  [START_POINT, PAUSE_POINT],
  [RESUME_POINT, END_POINT],
];

function getPropValues(component, propName) {
  return component.mock.calls.map(([props]) => props[propName]);
}

beforeEach(() => jest.clearAllMocks());

describe('isMapAvailable', () => {
  it.each([
    [true, { android: true, ios: true }],
    [false, { android: false, ios: true }],
  ])('with hasGoogleMapsApiKey %s returns %j', (hasGoogleMapsApiKey, expectedByPlatform) => {
    Constants.expoConfig.extra = { hasGoogleMapsApiKey };

    expect(isMapAvailable()).toBe(Platform.select(expectedByPlatform));
  });
});

describe('RouteMap', () => {
  it('draws no line across a pause', () => {
    render(<RouteMap polylines={ROUTE_WITH_PAUSE} />);

    expect(getPropValues(Polyline, 'coordinates')).toMatchObject([
      [{ latitude: 51.5 }, { latitude: 51.52 }],
      [{ latitude: 51.54 }, { latitude: 51.6 }],
    ]);
  });

  it('marks the start and the end', () => {
    render(<RouteMap polylines={ROUTE_WITH_PAUSE} />);

    expect(getPropValues(Marker, 'coordinate')).toEqual([
      { latitude: 51.5, longitude: -0.2 },
      { latitude: 51.6, longitude: 0 },
    ]);
  });

  it('renders the polylines last, so that a new one is appended', () => {
    render(<RouteMap polylines={ROUTE_WITH_PAUSE} />);

    const childTypes = screen.UNSAFE_root.findAll(({ type }) =>
      [Marker, Polyline].includes(type),
    ).map(({ type }) => type);
    expect(childTypes).toEqual([Marker, Marker, Polyline, Polyline]);
  });

  it('shows the whole route with a margin', () => {
    render(<RouteMap polylines={ROUTE_WITH_PAUSE} />);

    expect(getPropValues(MapView, 'region')).toEqual([
      {
        latitude: expect.closeTo(51.55, 6),
        longitude: expect.closeTo(-0.1, 6),
        latitudeDelta: expect.closeTo(0.14, 6),
        longitudeDelta: expect.closeTo(0.28, 6),
      },
    ]);
  });

  it('shows the streets around a single point', () => {
    render(<RouteMap polylines={[[START_POINT]]} isLive />);

    expect(getPropValues(MapView, 'region')).toEqual([
      { latitude: 51.5, longitude: -0.2, latitudeDelta: 0.003, longitudeDelta: 0.003 },
    ]);
  });

  it('reports readiness through onMapReady', () => {
    const onReady = jest.fn();

    render(<RouteMap polylines={ROUTE_WITH_PAUSE} onReady={onReady} />);

    expect(getPropValues(MapView, 'onMapReady')).toEqual([onReady]);
  });

  it('mounts no map before the first fix', () => {
    render(<RouteMap polylines={[]} isLive />);

    expect(MapView).not.toHaveBeenCalled();
  });
});
