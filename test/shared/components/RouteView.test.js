import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { RouteGrid } from '@/shared/components/route/RouteGrid';
import { RouteView } from '@/shared/components/route/RouteView';
import { ProfileContext } from '@/shared/hooks/useProfile';
import { ServicesContext } from '@/shared/hooks/useServices';
import { i18n } from '@/shared/i18n/i18n';
import { createFakeHaptics } from '@test/fakes/fakeOutputs';
import { buildFix } from '@test/helpers/generateTrack';
import { pressButton } from '@test/helpers/userActions';

// North along one side of a 1 km square and, after a pause, south along the opposite side.
const PAUSED_ROUTE = [
  { ...buildFix({ northM: 0, eastM: 0 }), polylineIndex: 0 },
  { ...buildFix({ northM: 1000, eastM: 0 }), polylineIndex: 0 },
  { ...buildFix({ northM: 1000, eastM: 1000 }), polylineIndex: 1 },
  { ...buildFix({ northM: 0, eastM: 1000 }), polylineIndex: 1 },
];

/** Has a point every 10 m. */
function buildStraightRoute(distanceM) {
  return Array.from({ length: distanceM / 10 + 1 }, (_, pointIndex) => ({
    ...buildFix({ northM: pointIndex * 10 }),
    polylineIndex: 0,
  }));
}

function FakeRouteMap(mapProps) {
  return <View testID="map" {...mapProps} />;
}

function renderRouteView(routeView, { RouteMap = null } = {}) {
  const services = { platform: { RouteMap, haptics: createFakeHaptics() } };
  const wrapper = ({ children }) => (
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <ProfileContext value={{ units: 'km' }}>{children}</ProfileContext>
      </ServicesContext>
    </I18nextProvider>
  );
  render(routeView, { wrapper });
}

function renderReadyMap() {
  renderRouteView(<RouteView route={PAUSED_ROUTE} />, { RouteMap: FakeRouteMap });
  fireEvent(screen.getByTestId('map'), 'ready');
}

function renderGrid(route) {
  render(<RouteGrid route={route} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 200, height: 100 } } });
}

function isGridShown() {
  return screen.UNSAFE_queryByType(RouteGrid) !== null;
}

describe('RouteGrid', () => {
  it('draws the route centred and undistorted, with a gap at the pause', () => {
    renderGrid(PAUSED_ROUTE);

    const routePath = screen.UNSAFE_getAllByType(Path).at(-1);
    expect(routePath.props.d).toBe('M62.0 88.0L62.0 12.0M138.0 12.0L138.0 88.0');
  });

  it('marks the start and the end', () => {
    renderGrid(PAUSED_ROUTE);

    const markers = screen.UNSAFE_getAllByType(Circle);
    expect(markers.map((marker) => Math.round(marker.props.cx))).toEqual([62, 138]);
  });

  it('has no marker before the first fix', () => {
    renderGrid([]);

    expect(screen.UNSAFE_queryAllByType(Circle)).toEqual([]);
  });
});

describe('RouteView', () => {
  it('describes the route in text', () => {
    renderRouteView(<RouteView route={PAUSED_ROUTE} />);

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Route map. The finish is 1.00 km from the start.',
    );
  });

  it('has no map button on a platform without a map', () => {
    renderRouteView(<RouteView route={PAUSED_ROUTE} />);

    expect(screen.queryByRole('button')).toBeNull();
  });

  it('shows the grid while the map is not ready', () => {
    renderRouteView(<RouteView route={PAUSED_ROUTE} />, { RouteMap: FakeRouteMap });

    expect(isGridShown()).toBe(true);
  });

  it('hides the grid once the map is ready', () => {
    renderReadyMap();

    expect(isGridShown()).toBe(false);
  });

  it('switches from the map to the grid', async () => {
    renderReadyMap();

    await pressButton('Show the route without the map');

    expect(isGridShown()).toBe(true);
  });

  it('switches back to the map', async () => {
    renderReadyMap();
    await pressButton('Show the route without the map');

    await pressButton('Show the route on the map');

    expect(isGridShown()).toBe(false);
  });

  it.each([
    [500, 510, '0.51 km'],
    [5000, 5050, '5.00 km'],
    [5000, 5060, '5.06 km'],
  ])('draws a live route that grew from %d m to %d m up to %s', (fromM, toM, expectedDistance) => {
    renderRouteView(<RouteView isLive route={buildStraightRoute(fromM)} />);

    screen.rerender(<RouteView isLive route={buildStraightRoute(toM)} />);

    expect(screen.getByRole('img')).toHaveAccessibleName(
      `Route map. You are ${expectedDistance} from the start.`,
    );
  });
});
