import fc from 'fast-check';
import {
  buildNorthboundPoints,
  buildPath,
  buildSegment,
  buildWaypoint,
  offsetCoordinate,
} from '../../../test/fixtures/buildSegments';
import { PROPERTY_PARAMETERS } from '../../../test/fixtures/propertyParameters';
import { computeRouteStats } from '../../geometry/computeRouteStats';
import { findWaypointPasses } from '../../geometry/findWaypointPasses';
import { measureSegments } from '../../geometry/measureSegments';
import type { SegmentDraft, Waypoint } from '../../types/route';
import { buildItinerary, getRoundedGainM, type Itinerary } from '../buildItinerary';
import { searchItinerary } from '../searchItinerary';

const ASCENT_POINTS = buildNorthboundPoints([100, 200, 300], 1000);
const ASCENT = buildSegment(ASCENT_POINTS);

async function createItinerary(segments: SegmentDraft[], waypoints: Waypoint[]) {
  const path = await buildPath(...segments);
  return buildItinerary(path, waypoints, await findWaypointPasses(path, waypoints));
}

function buildWaypointAt(name: string, northM: number, eastM = 0) {
  return buildWaypoint({ name, ...offsetCoordinate(northM, eastM) });
}

function listStopNames({ stops }: Itinerary) {
  return stops.map(stop => (stop.kind === 'waypoint' ? stop.waypoint.name : stop.kind));
}

describe('buildItinerary', () => {
  it('orders the waypoints between the start and the finish', async () => {
    const itinerary = await createItinerary(
      [ASCENT],
      [buildWaypointAt('Hut', 1500), buildWaypointAt('Spring', 400)],
    );
    expect(listStopNames(itinerary)).toEqual(['start', 'Spring', 'Hut', 'finish']);
  });

  it('lists a waypoint once for each pass', async () => {
    const outAndBack = buildSegment([...ASCENT_POINTS, ASCENT_POINTS[0]]);
    const { stops } = await createItinerary([outAndBack], [buildWaypointAt('Spring', 400)]);
    expect(stops.map(stop => Math.round(stop.distanceM))).toEqual([0, 400, 3600, 4000]);
  });

  it('lists a waypoint between two stages once', async () => {
    const nextStage = buildSegment(buildNorthboundPoints([300, 300], 1000, 2000));
    const itinerary = await createItinerary([ASCENT, nextStage], [buildWaypointAt('Hut', 2000)]);
    expect(listStopNames(itinerary)).toEqual(['start', 'Hut', 'finish']);
  });

  it('puts a waypoint more than 100 m from the line off the route', async () => {
    const waypoints = [buildWaypointAt('Near', 500, 95), buildWaypointAt('Far', 500, 105)];
    expect((await createItinerary([ASCENT], waypoints)).offRouteWaypoints).toEqual([waypoints[1]]);
  });

  it('gives a waypoint without an elevation that of the line', async () => {
    const { stops } = await createItinerary([ASCENT], [buildWaypointAt('Hut', 1500)]);
    expect(stops[1].elevationM).toBeCloseTo(250);
  });

  it('has no stops for a route without a line', async () => {
    const waypoints = [buildWaypointAt('Hut', 0)];
    expect(await createItinerary([], waypoints)).toEqual({
      stops: [],
      offRouteWaypoints: waypoints,
    });
  });

  it('counts the ascent and not the descent since the previous stop', async () => {
    const hills = buildSegment(buildNorthboundPoints([100, 200, 120, 180], 1000));
    const { stops } = await createItinerary([hills], [buildWaypointAt('Hut', 2500)]);
    expect(stops.map(stop => getRoundedGainM(stop, 1))).toEqual([0, 130, 30]);
  });

  it('rounds the gains so that they add up to the rounded total', async () => {
    const { stops } = await createItinerary(
      [ASCENT],
      [buildWaypointAt('A', 666), buildWaypointAt('B', 1333)],
    );
    expect(stops.map(stop => getRoundedGainM(stop, 1))).toEqual([0, 67, 66, 67]);
  });

  it('ends at the gain of the statistics for any elevations', async () => {
    const elevation = fc.option(fc.integer({ min: 100, max: 130 }), { nil: undefined });
    const lines = fc.array(fc.array(elevation, { minLength: 1, maxLength: 40 }), { minLength: 1 });
    const property = fc.asyncProperty(lines, async elevationLists => {
      const segments = elevationLists.map(elevations =>
        buildSegment(buildNorthboundPoints(elevations)),
      );
      const { gainM } = await computeRouteStats(await measureSegments(segments));
      const { stops } = await createItinerary(segments, []);
      expect(stops[1].totalGainM).toBeCloseTo(gainM, 6);
    });
    await fc.assert(property, PROPERTY_PARAMETERS);
  });
});

describe('searchItinerary', () => {
  const waypoints = [
    buildWaypointAt('Pfeishütte', 500),
    buildWaypointAt('Spring', 900),
    buildWaypointAt('Alte Hütte', 0, 900),
  ];

  it('matches stops without regard to case or accents', async () => {
    const matches = await searchItinerary(await createItinerary([ASCENT], waypoints), 'HUTTE');
    expect(listStopNames(matches)).toEqual(['Pfeishütte']);
  });

  it('filters the waypoints off the route', async () => {
    const matches = await searchItinerary(await createItinerary([], waypoints), 'alte');
    expect(matches.offRouteWaypoints).toEqual([waypoints[2]]);
  });
});
