import { act, screen, waitFor } from '@testing-library/react-native';
import type { LineString } from 'geojson';
import { Linking } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  getMapFeatures,
  getMapMarker,
  getMapProps,
  longPressMap,
  panMap,
  pressMap,
} from '../../../../test/FakeMapView';
import { buildGpxFixture } from '../../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints, offsetCoordinate } from '../../../../test/fixtures/buildSegments';
import { expectFigure, pressControl, renderRoute } from '../../../../test/renderApp';
import * as lineGeoJsonModule from '../../../map/buildLineGeoJson';
import { GRADE_COLORS } from '../../../theme/gradeColors';

/** 1 km north at 8%. */
const CLIMB_GPX = buildGpxFixture({
  name: 'Climb',
  tracks: [buildNorthboundPoints([100, 180], 1000)],
});
const DISTANT_CAMERA = { center: { lat: 0, lon: 0 }, zoom: 10 };
const TILE_NOTICE = 'Map background unavailable';

function failTile(sourceId: string) {
  return act(async () => getMapProps().onTileError(sourceId));
}

describe('endpoints', () => {
  it('marks the start and the finish', async () => {
    await renderRoute(CLIMB_GPX);

    expect(getMapMarker('route-start').coordinate).toEqual(offsetCoordinate(0));
    expect(getMapMarker('route-finish').coordinate).toEqual(offsetCoordinate(1000));
  });

  it('marks only the start of a loop', async () => {
    const loop = [offsetCoordinate(0), offsetCoordinate(1000), offsetCoordinate(0, 20)];
    await renderRoute(buildGpxFixture({ name: 'Loop', tracks: [loop] }));

    expect(screen.getByRole('img', { name: 'Start' })).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: 'Finish' })).toBeNull();
  });
});

describe('a slow change of colouring', () => {
  let resolveGeoJson: (geoJson: string) => void;

  beforeEach(async () => {
    await renderRoute(CLIMB_GPX);
    await waitFor(() => expect(getMapFeatures('route-line')).toHaveLength(1));
    jest
      .spyOn(lineGeoJsonModule, 'buildLineGeoJson')
      .mockReturnValueOnce(new Promise(resolve => (resolveGeoJson = resolve)));
    await pressControl('Slope', 'switch');
  });

  it('shows progress', async () => {
    expect(await screen.findByText('Drawing the route…')).toBeOnTheScreen();
  });

  it('hides the progress when the line is built', async () => {
    await screen.findByText('Drawing the route…');

    resolveGeoJson('{"type":"FeatureCollection","features":[]}');

    await waitFor(() => expect(screen.queryByText('Drawing the route…')).toBeNull());
  });
});

describe('overlays', () => {
  it('colours the line by grade, with a legend', async () => {
    await renderRoute(CLIMB_GPX);

    await pressControl('Slope', 'switch');

    await waitFor(() =>
      expect(getMapFeatures('route-line')[0].properties?.color).toBe(GRADE_COLORS.moderate),
    );
    expect(screen.getByRole('img', { name: /^Slope colours/ })).toBeOnTheScreen();
  });

  it('names the lowest and highest elevation in the legend', async () => {
    await renderRoute(CLIMB_GPX);

    await pressControl('Elevation', 'switch');

    expect(
      await screen.findByRole('img', { name: /indigo at 100\sm to amber at 180\sm/ }),
    ).toBeOnTheScreen();
  });
});

it('measures every point of a route that is drawn simplified', async () => {
  // Each 1 m step is 0.6 m north and 0.8 m east or west, which is inside the 2 m tolerance.
  const zigzag = Array.from({ length: 50_001 }, (_, index) =>
    offsetCoordinate((index - 25_000) * 0.6, (index % 2) * 0.8),
  );
  await renderRoute(buildGpxFixture({ name: 'Zigzag', tracks: [zigzag] }));

  await waitFor(() =>
    expect(getMapFeatures<LineString>('route-line')[0].geometry.coordinates.length).toBeLessThan(
      500,
    ),
  );
  await expectFigure('Distance', '50.0 km');
});

describe('camera', () => {
  it('returns to the route when Fit to route is pressed', async () => {
    await renderRoute(CLIMB_GPX);
    const fittedCamera = getMapProps().targetCamera;
    await panMap(DISTANT_CAMERA);

    await pressControl('Fit to route');

    expect(getMapProps().targetCamera).not.toBe(fittedCamera);
    expect(getMapProps().targetCamera).toEqual(fittedCamera);
  });

  it('stays where the user moved it when an overlay is turned on', async () => {
    await renderRoute(CLIMB_GPX);
    await panMap(DISTANT_CAMERA);
    const { targetCamera } = getMapProps();

    await pressControl('Slope', 'switch');

    expect(getMapProps().targetCamera).toBe(targetCamera);
  });

  it('updates the scale bar after a gesture', async () => {
    await renderRoute(CLIMB_GPX);

    await panMap(DISTANT_CAMERA);

    expect(screen.getByRole('img', { name: /^Scale: 5\skm$/ })).toBeOnTheScreen();
  });
});

it('opens a waypoint that is only a dot', async () => {
  const waypoints = [
    { ...offsetCoordinate(500), name: 'Hut' },
    { ...offsetCoordinate(510), name: 'Spring', desc: 'Dry in August' },
  ];
  await renderRoute(
    buildGpxFixture({ name: 'Walk', tracks: [buildNorthboundPoints([1, 2], 5000)], waypoints }),
  );
  await waitFor(() =>
    expect(getMapProps().markers.filter(marker => marker.onPress)).toHaveLength(1),
  );

  await pressMap(offsetCoordinate(512));

  expect(await screen.findByText('Dry in August')).toBeOnTheScreen();
});

it('wraps the longitude of a long-press on a copy of the world', async () => {
  await renderRoute(CLIMB_GPX);

  await longPressMap({ lat: 40, lon: 190 });

  await waitFor(() =>
    expect(getMapMarker('edited-waypoint').coordinate).toMatchObject({ lat: 40, lon: -170 }),
  );
});

it('moves a dragged marker as far as the touch moved', async () => {
  await renderRoute(CLIMB_GPX);
  await longPressMap({ lat: 47, lon: 11 });
  await screen.findByLabelText('Latitude');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('drag-edited-waypoint'), [
      { state: State.BEGAN, absoluteX: 100, absoluteY: 200 },
      { state: State.ACTIVE, absoluteX: 110, absoluteY: 200 },
      { state: State.END, absoluteX: 164, absoluteY: 200 },
    ]),
  );

  // The world is 512 * 2^14 points wide at the editor's zoom.
  expect(getMapMarker('edited-waypoint').coordinate).toMatchObject({
    lat: expect.closeTo(47, 5),
    lon: expect.closeTo(11 + (64 * 360) / (512 * 2 ** 14), 5),
  });
});

describe('style', () => {
  it('changes through the chooser', async () => {
    await renderRoute(CLIMB_GPX);
    await pressControl('Map style');
    expect(await screen.findByRole('radio', { name: 'Terrain' })).toBeChecked();

    await pressControl('Dark Gray', 'radio');

    expect(getMapProps().styleId).toBe('darkgray');
  });

  it('links to the licence of its data', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderRoute(CLIMB_GPX);

    await pressControl(/^© OpenStreetMap/);
    await pressControl(/OpenStreetMap/, 'link');

    expect(openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
  });
});

describe('no-tiles notice', () => {
  it('appears when a base map tile fails', async () => {
    await renderRoute(CLIMB_GPX);

    await failTile('openmaptiles');

    expect(screen.getByText(TILE_NOTICE)).toBeOnTheScreen();
  });

  it('stays hidden when only contours fail', async () => {
    await renderRoute(CLIMB_GPX);

    await failTile('contours');

    expect(screen.queryByText(TILE_NOTICE)).toBeNull();
  });

  it('disappears when connectivity returns', async () => {
    const { adapters } = await renderRoute(CLIMB_GPX);
    await act(async () => adapters.connectivity.setConnected(false));
    await failTile('openmaptiles');

    await act(async () => adapters.connectivity.setConnected(true));

    expect(screen.queryByText(TILE_NOTICE)).toBeNull();
  });
});
