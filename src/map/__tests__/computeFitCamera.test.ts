import { computeFitCamera } from '../computeFitCamera';
import { createScreenProjection } from '../mercator';

const SIZE = { width: 556, height: 800 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
/** An eighth of the equator: 512 points wide at zoom 3, which leaves 22 on each side of SIZE. */
const EQUATOR_BOUNDS = { minLat: 0, maxLat: 0, minLon: 0, maxLon: 45 };

it('fills the width with wide bounds', () => {
  const { center, zoom } = computeFitCamera(EQUATOR_BOUNDS, [], SIZE, NO_PADDING);

  expect([center.lat, center.lon, zoom]).toEqual([0, 22.5, 3].map(value => expect.closeTo(value)));
});

it('fits tall bounds between the paddings', () => {
  const bounds = { minLat: 46, maxLat: 48, minLon: 11, maxLon: 11 };

  const camera = computeFitCamera(bounds, [], SIZE, { ...NO_PADDING, top: 60, bottom: 300 });

  const project = createScreenProjection({ ...camera, ...SIZE });
  expect(project({ lat: 48, lon: 11 }).y).toBeCloseTo(60 + 18);
  expect(project({ lat: 46, lon: 11 }).y).toBeCloseTo(800 - 300 - 18);
});

it('leaves room for a label at the edge', () => {
  const coordinate = { lat: 0, lon: 45 };
  const extent = { top: 60, right: 70, bottom: 0, left: 70 };

  const camera = computeFitCamera(EQUATOR_BOUNDS, [{ coordinate, extent }], SIZE, NO_PADDING);

  expect(createScreenProjection({ ...camera, ...SIZE })(coordinate).x).toBeCloseTo(556 - 70);
});

it('fits bounds across the antimeridian the short way', () => {
  const bounds = { ...EQUATOR_BOUNDS, minLon: 170, maxLon: 215 };
  const markerBox = { coordinate: { lat: 0, lon: -170 }, extent: NO_PADDING };

  const { center, zoom } = computeFitCamera(bounds, [markerBox], SIZE, NO_PADDING);

  expect([center.lon, zoom]).toEqual([expect.closeTo(-167.5), expect.closeTo(3)]);
});

it('includes a marker just outside the bounds, across the antimeridian', () => {
  const bounds = { ...EQUATOR_BOUNDS, minLon: 179, maxLon: 181 };
  const coordinate = { lat: 0, lon: -178.85 };

  const camera = computeFitCamera(bounds, [{ coordinate, extent: NO_PADDING }], SIZE, NO_PADDING);

  expect(createScreenProjection({ ...camera, ...SIZE })(coordinate).x).toBeCloseTo(556);
});

it('ignores a marker far outside the bounds', () => {
  const markerBox = { coordinate: { lat: 0, lon: 90 }, extent: NO_PADDING };

  expect(computeFitCamera(EQUATOR_BOUNDS, [markerBox], SIZE, NO_PADDING).zoom).toBeCloseTo(3);
});

it('keeps a marker that is taller than the view out of the bottom padding', () => {
  const coordinate = { lat: 0, lon: 20 };
  const extent = { top: 90, right: 0, bottom: 40, left: 0 };
  const padding = { ...NO_PADDING, bottom: 700 };

  const camera = computeFitCamera(EQUATOR_BOUNDS, [{ coordinate, extent }], SIZE, padding);

  expect(createScreenProjection({ ...camera, ...SIZE })(coordinate).y).toBeCloseTo(100 - 40);
});

it('centres a single point at zoom 14', () => {
  const bounds = { minLat: 47, maxLat: 47, minLon: 11, maxLon: 11 };

  expect(computeFitCamera(bounds, [], SIZE, NO_PADDING)).toEqual({
    center: { lat: expect.closeTo(47, 6), lon: expect.closeTo(11, 6) },
    zoom: 14,
  });
});

it('returns a valid camera when the padding covers the view and the bounds reach the poles', () => {
  const bounds = { minLat: -90, maxLat: 90, minLon: 10, maxLon: 10 };

  const camera = computeFitCamera(bounds, [], SIZE, { ...NO_PADDING, bottom: 900 });

  expect(camera.zoom).toBe(0);
  expect(Math.abs(camera.center.lat)).toBeLessThan(86);
});
