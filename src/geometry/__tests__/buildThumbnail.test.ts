import { buildSegment, buildWaypoint } from '../../../test/fixtures/buildSegments';
import { buildThumbnail } from '../buildThumbnail';
import { measureSegments } from '../measureSegments';

/** On the equator and across the antimeridian, twice as wide as high. */
const BOUNDS = { minLat: -0.5, minLon: 179, maxLat: 0.5, maxLon: 181 };
const SOUTH_WEST = { lat: -0.5, lon: 179 };
const NORTH_EAST = { lat: 0.5, lon: -179 };

it('centres a line with north up and keeps its aspect ratio', async () => {
  const segments = await measureSegments([buildSegment([SOUTH_WEST, NORTH_EAST])]);

  expect(buildThumbnail({ segments, waypoints: [] }, BOUNDS).linePath).toBe('M0 75L100 25');
});

it('marks the waypoints of a route without lines', () => {
  const content = { segments: [], waypoints: [buildWaypoint(NORTH_EAST)] };

  expect(buildThumbnail(content, BOUNDS).markers).toEqual([{ x: 100, y: 25 }]);
});
