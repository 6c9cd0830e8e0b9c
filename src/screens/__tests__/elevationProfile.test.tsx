import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getMapFeatures, getMapProps } from '../../../test/FakeMapView';
import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints, offsetCoordinate } from '../../../test/fixtures/buildSegments';
import { expectFigure, pressControl, renderRoute } from '../../../test/renderApp';
import { GRADE_COLORS } from '../../theme/gradeColors';

/** The width that the plot has until a layout event, which Jest never sends. */
const PLOT_WIDTH = 240;

/** One flat kilometre, then one at 12%. */
const CLIMB_GPX = buildGpxFixture({
  tracks: [buildNorthboundPoints([100, 100, 220], 1000)],
  waypoints: [
    { ...offsetCoordinate(500), name: 'On the line' },
    { ...offsetCoordinate(500, 900), name: 'Far away' },
  ],
});

async function openProfile(gpx: string) {
  await renderRoute(gpx);
  await pressControl('Show the elevation profile');
  await screen.findAllByTestId('gradient', { includeHiddenElements: true });
  await waitFor(() => expect(getMapFeatures('route-line')).not.toEqual([]));
}

async function dragCursorTo(fraction: number) {
  const position = { x: fraction * PLOT_WIDTH };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('profile-drag'), [position, position, position]),
  );
}

it('reads distance, elevation and grade at the dragged position', async () => {
  await openProfile(CLIMB_GPX);
  await dragCursorTo(0.75);
  expect(screen.getByText('1.50 km · 160 m · +12.0%')).toBeOnTheScreen();
});

it('moves the dot on the map with the cursor', async () => {
  await openProfile(CLIMB_GPX);
  await dragCursorTo(0.75);
  expect(getMapProps().cursor!.get()).toEqual({
    lat: expect.closeTo(offsetCoordinate(1500).lat, 6),
    lon: 11,
  });
});

it('does not render the screen or resend GeoJSON during a drag', async () => {
  await openProfile(CLIMB_GPX);
  await dragCursorTo(0.25);
  const propsBeforeDrag = getMapProps();
  await dragCursorTo(0.75);
  // Any render of the screen would create a new props object for the map.
  expect(getMapProps() === propsBeforeDrag).toBe(true);
});

it('lets a screen reader step the cursor', async () => {
  await openProfile(CLIMB_GPX);
  const profile = screen.getByRole('adjustable', { name: 'Elevation profile' });
  fireEvent(profile, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(profile).toHaveAccessibilityValue({ text: /^0.10\skm · 100\sm · 0.0%$/ });
});

it('fills the curve with the slope colours', async () => {
  await openProfile(CLIMB_GPX);
  const [gradient] = screen.getAllByTestId('gradient', { includeHiddenElements: true });
  expect([gradient.props.colors[0], gradient.props.colors.at(-1)]).toEqual([
    GRADE_COLORS.flat,
    GRADE_COLORS.steep,
  ]);
});

it('marks only the waypoints that the route passes', async () => {
  await openProfile(CLIMB_GPX);
  expect(await screen.findAllByTestId('profile-waypoint')).toHaveLength(1);
});

describe('a straight route of 60,001 points with a hill in its middle', () => {
  const elevations = Array.from({ length: 60_001 }, (_, index) =>
    Math.abs(index - 30_000) < 100 ? 180 : 100,
  );
  beforeEach(() =>
    openProfile(buildGpxFixture({ tracks: [buildNorthboundPoints(elevations, 1)] })),
  );

  it('is drawn simplified', () => {
    const coordinates = getMapFeatures('route-line').flatMap(
      feature => feature.geometry.coordinates,
    );
    expect(coordinates.length).toBeLessThan(1000);
  });

  it('counts the hill in its statistics', async () => {
    await expectFigure('Gain', '80 m');
  });

  it('reads the hill with the cursor', async () => {
    await dragCursorTo(0.5);
    expect(screen.getByText('30.0 km · 180 m · 0.0%')).toBeOnTheScreen();
  });
});
