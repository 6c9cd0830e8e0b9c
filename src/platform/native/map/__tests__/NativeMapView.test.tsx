import { mapLibreModules } from './mapLibreModules';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import type { MapMarker, MapViewProps } from '../../../../map/MapViewProps';
import { ARROW_LAYERS, buildRouteLayers, WAYPOINT_LAYERS } from '../../../../map/routeLayers';
import { ROUTE_COLORS } from '../../../../theme/mapColors';
import type { Coordinate } from '../../../../types/geometry';
import { configureMapLibre } from '../configureMapLibre';
import { NativeMapView } from '../NativeMapView';

// The test renderer has no view tags, and the camera refuses commands without one.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: () => 1,
}));

const { setStop } = mapLibreModules.MLRNCameraModule;
const GEO_JSON = '{"type":"FeatureCollection","features":[]}';
const NEXT_CAMERA = { center: { lat: 48, lon: 12 }, zoom: 9 };
const MARKER: MapMarker = {
  id: 'hut',
  coordinate: { lat: 47.1, lon: 11.2 },
  anchor: 'bottom',
  view: <Text>Hut</Text>,
};

function listNativeViews(namePattern: RegExp) {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && namePattern.test(type),
  );
}

function getNativeProps(namePattern: RegExp) {
  return listNativeViews(namePattern)[0].props;
}

function emitMapEvent(eventName: string, nativeEvent: object | null = null) {
  fireEvent(screen.getByTestId('map'), eventName, { nativeEvent });
}

/** The library mounts its native view after the first layout. */
function layOutMap() {
  fireEvent(screen.getByTestId('map-view'), 'layout');
}

function pressMarker() {
  const event = { stopPropagation: jest.fn() };
  act(() => getNativeProps(/MarkerView|PointAnnotation/).onPress(event));
  return event;
}

function renderMap(overrides: Partial<MapViewProps> = {}) {
  const props: MapViewProps = {
    styleId: 'topo',
    units: 'metric',
    targetCamera: { center: { lat: 47, lon: 11 }, zoom: 12 },
    cameraDurationMs: 250,
    sources: [
      { id: 'line', geoJson: GEO_JSON, layers: buildRouteLayers(ROUTE_COLORS.topo, false) },
      { id: 'points', geoJson: GEO_JSON, layers: [...ARROW_LAYERS, ...WAYPOINT_LAYERS] },
    ],
    markers: [],
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onGestureStart: jest.fn(),
    onCameraChange: jest.fn(),
    onTileError: jest.fn(),
    ...overrides,
  };
  render(<NativeMapView {...props} />);
  layOutMap();
  return props;
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    setStop.mockClear();
  });

  describe('layers', () => {
    it('binds each layer to its source', () => {
      renderMap();

      expect(listNativeViews(/MLRNLayer/).map(({ props }) => [props.id, props.source])).toEqual([
        ['route-casing', 'line'],
        ['route-dashed', 'line'],
        ['route-solid', 'line'],
        ['route-arrows', 'points'],
        ['waypoint-dots', 'points'],
      ]);
    });

    it('inserts each layer below a layer of the style', () => {
      renderMap({ cursor: makeMutable<Coordinate | null>(null) });

      const { layers } = JSON.parse(screen.getByTestId('map').props.mapStyle);
      for (const { props } of listNativeViews(/MLRNLayer/)) {
        expect(layers).toContainEqual(expect.objectContaining({ id: props.beforeId }));
      }
    });

    it('registers the images that the layers name', () => {
      renderMap();

      expect(Object.keys(getNativeProps(/MLRNImages/).images)).toEqual(['arrow', 'hut', 'peak']);
    });
  });

  describe('camera', () => {
    it('starts at the target camera without a command', () => {
      renderMap();
      emitMapEvent('didFinishLoadingStyle');

      expect(getNativeProps(/MLRNCamera/).initialViewState).toEqual({ center: [11, 47], zoom: 12 });
      expect(setStop).not.toHaveBeenCalled();
    });

    it('moves to a new target camera only once the style has loaded', () => {
      const props = renderMap();

      screen.rerender(<NativeMapView {...props} targetCamera={NEXT_CAMERA} />);
      expect(setStop).not.toHaveBeenCalled();
      emitMapEvent('didFinishLoadingStyle');

      expect(setStop.mock.calls).toEqual([
        [1, { center: [12, 48], zoom: 9, duration: 250, easing: 'ease' }],
      ]);
    });

    it('reports the resting camera with its longitude wrapped', () => {
      const { onCameraChange } = renderMap();

      emitMapEvent('regionDidChange', { center: [190, 40], zoom: 5 });

      expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 40, lon: -170 }, zoom: 5 });
    });

    it.each([
      { userInteraction: true, animated: false, expectedCount: 1 },
      { userInteraction: true, animated: true, expectedCount: 0 },
      { userInteraction: false, animated: false, expectedCount: 0 },
    ])('tells a gesture from a camera command: %j', ({ expectedCount, ...nativeEvent }) => {
      const { onGestureStart } = renderMap();

      emitMapEvent('regionWillChange', nativeEvent);

      expect(onGestureStart).toHaveBeenCalledTimes(expectedCount);
    });

    it('keeps north up', () => {
      renderMap();

      expect(screen.getByTestId('map').props).toMatchObject({
        touchRotate: false,
        touchPitch: false,
      });
    });
  });

  describe('style change', () => {
    it('mounts a new native map', () => {
      const props = renderMap();
      const firstMap = screen.getByTestId('map');

      screen.rerender(<NativeMapView {...props} styleId="darkgray" />);
      layOutMap();

      expect(screen.getByTestId('map') === firstMap).toBe(false);
      expect(JSON.parse(screen.getByTestId('map').props.mapStyle).name).toBe('Crestline Dark Gray');
    });

    it('restores the camera that the user left', () => {
      const props = renderMap();
      emitMapEvent('regionDidChange', { center: [13, 49], zoom: 15 });

      screen.rerender(<NativeMapView {...props} styleId="darkgray" />);
      layOutMap();
      emitMapEvent('didFinishLoadingStyle');

      expect(getNativeProps(/MLRNCamera/).initialViewState).toEqual({ center: [13, 49], zoom: 15 });
      expect(setStop).not.toHaveBeenCalled();
    });

    it('moves to a target camera that changes with the style', () => {
      const props = renderMap();

      screen.rerender(<NativeMapView {...props} styleId="darkgray" targetCamera={NEXT_CAMERA} />);
      layOutMap();
      emitMapEvent('didFinishLoadingStyle');

      expect(setStop).toHaveBeenCalledWith(1, expect.objectContaining({ center: [12, 48] }));
    });
  });

  describe('presses', () => {
    it.each([
      ['press', 'onPress'],
      ['longPress', 'onLongPress'],
    ] as const)('reports the coordinate of a %s', (eventName, handlerName) => {
      const props = renderMap();

      emitMapEvent(eventName, { lngLat: [11.5, 47.5] });

      expect(props[handlerName]).toHaveBeenCalledWith({ lat: 47.5, lon: 11.5 });
    });

    it('reports a marker press and keeps it from bubbling to the map', () => {
      const onPress = jest.fn();
      renderMap({ markers: [{ ...MARKER, onPress }] });

      const event = pressMarker();

      expect(onPress).toHaveBeenCalledTimes(1);
      expect(event.stopPropagation).toHaveBeenCalled();
    });

    it('lets the press of a marker without onPress bubble to the map', () => {
      renderMap({ markers: [MARKER] });

      expect(pressMarker().stopPropagation).not.toHaveBeenCalled();
    });
  });

  it('anchors a marker view by its bottom centre', () => {
    renderMap({ markers: [MARKER] });

    expect(screen.getByText('Hut')).toBeOnTheScreen();
    expect(getNativeProps(/MarkerView|PointAnnotation/)).toMatchObject({
      lngLat: [11.2, 47.1],
      anchor: { x: 0.5, y: 1 },
    });
  });

  it('moves the same native marker on each frame of a drag', () => {
    const props = renderMap({ markers: [MARKER] });
    const { id } = getNativeProps(/MarkerView|PointAnnotation/);

    screen.rerender(
      <NativeMapView {...props} markers={[{ ...MARKER, coordinate: { lat: 47.3, lon: 11.4 } }]} />,
    );

    expect(getNativeProps(/MarkerView|PointAnnotation/)).toMatchObject({
      id,
      lngLat: [11.4, 47.3],
    });
  });

  it('moves the cursor through animated props', async () => {
    const cursor = makeMutable<Coordinate | null>(null);
    renderMap({ sources: [], cursor });
    const { jestAnimatedProps } = getNativeProps(/GeoJSONSource/);

    cursor.set({ lat: 47.2, lon: 11.3 });

    await waitFor(() =>
      expect(JSON.parse(jestAnimatedProps.value.data).features).toMatchObject([
        { geometry: { type: 'Point', coordinates: [11.3, 47.2] } },
      ]),
    );
  });

  it('reports the source of a tile that failed to load', async () => {
    await configureMapLibre();
    const { onTileError } = renderMap();
    const [emitLog] = mapLibreModules.MLRNLogModule.onLog.mock.lastCall;

    emitLog({
      level: 'error',
      tag: 'Mbgl',
      message: '[Style]: Failed to load tile 12/2177/1435=>12 for source openmaptiles: timeout',
    });

    expect(onTileError).toHaveBeenCalledWith('openmaptiles');
  });
});
