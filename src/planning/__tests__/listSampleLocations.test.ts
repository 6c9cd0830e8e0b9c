import {
  buildNorthboundPoints,
  buildPath,
  buildSegment,
  buildWaypoint,
  offsetCoordinate,
} from '../../../test/fixtures/buildSegments';
import { listSampleLocations } from '../listSampleLocations';

const TEN_KILOMETRES = buildNorthboundPoints([100, 100], 10_000);

function buildWaypoints(count: number) {
  return Array.from({ length: count }, (_, index) => buildWaypoint({ name: String(index) }));
}

describe('listSampleLocations', () => {
  it('samples every 10 percent, also between two distant points', async () => {
    const locations = listSampleLocations(await buildPath(buildSegment(TEN_KILOMETRES)), []);
    expect(locations.map(location => location.lat)).toEqual(
      Array.from({ length: 11 }, (_, index) =>
        expect.closeTo(offsetCoordinate(index * 1000).lat, 6),
      ),
    );
  });

  it('marks only the first and last samples as endpoints', async () => {
    const locations = listSampleLocations(await buildPath(buildSegment(TEN_KILOMETRES)), []);
    expect(locations.map(location => location.endpoint)).toEqual([
      'start',
      ...Array(9).fill(null),
      'finish',
    ]);
  });

  it('heads back from the turn of an out-and-back route', async () => {
    const path = await buildPath(buildSegment([...TEN_KILOMETRES, TEN_KILOMETRES[0]]));
    const headingsDeg = listSampleLocations(path, []).map(location => location.headingDeg);
    expect(headingsDeg).toEqual([...Array(5).fill(0), ...Array(6).fill(180)]);
  });

  it('samples a single point once', async () => {
    expect(
      listSampleLocations(await buildPath(buildSegment([TEN_KILOMETRES[0]])), []),
    ).toHaveLength(1);
  });

  it('samples every waypoint of a short list without a line', async () => {
    const locations = listSampleLocations(await buildPath(), buildWaypoints(3));
    expect(locations.map(location => location.waypointName)).toEqual(['0', '1', '2']);
  });

  it('spreads 11 samples over a long list without a line', async () => {
    const locations = listSampleLocations(await buildPath(), buildWaypoints(21));
    expect(locations.map(location => location.pointIndex)).toEqual([
      0, 2, 4, 6, 8, 10, 12, 14, 16, 18, 20,
    ]);
  });
});
