import { buildWaypoint } from '../../../test/fixtures/buildSegments';
import type { Waypoint } from '../../types/route';
import type { Rectangle } from '../markerBoxes';
import { findPressedWaypoint, placeWaypoints } from '../waypointPlacement';

const VIEWPORT = { center: { lat: 0, lon: 0 }, zoom: 10, width: 1000, height: 1000 };
const DEGREES_PER_POINT = 360 / 512 / 2 ** 10;

/** Returns a waypoint x points right of and y points above the centre of VIEWPORT. */
function buildPin(name: string, x: number, y = 0) {
  return buildWaypoint({ name, id: name, lon: x * DEGREES_PER_POINT, lat: y * DEGREES_PER_POINT });
}

/** Returns 10,000 waypoints 9 points apart, in a square that is centred on centerX. */
function buildGrid(centerX = 0) {
  return Array.from({ length: 10_000 }, (_, index) =>
    buildPin(`P${index}`, centerX + (index % 100) * 9 - 450, Math.floor(index / 100) * 9 - 450),
  );
}

/** Returns a 10-point square whose centre is y points above the centre of VIEWPORT. */
function buildObstacle(y: number) {
  return { x: 500, y: 500 - y, halfWidth: 5, halfHeight: 5 };
}

async function getLabelStates(
  waypoints: Waypoint[],
  selectedId: string | null = null,
  obstacles: Rectangle[] = [],
) {
  const placements = await placeWaypoints(waypoints, VIEWPORT, selectedId, obstacles);
  return placements.map(({ waypoint, showsLabel }) => [waypoint.name, showsLabel]);
}

describe('placeWaypoints', () => {
  it('labels pins that are far apart', async () => {
    expect(await getLabelStates([buildPin('Hut', 0), buildPin('Col', 200)])).toEqual([
      ['Hut', true],
      ['Col', true],
    ]);
  });

  it('hides a label that would overlap another', async () => {
    const waypoints = [buildPin('Upper mountain hut', 0), buildPin('Lower mountain hut', 50)];

    expect(await getLabelStates(waypoints)).toEqual([
      ['Upper mountain hut', true],
      ['Lower mountain hut', false],
    ]);
  });

  it('hides a label that would cover a pin', async () => {
    expect(await getLabelStates([buildPin('Hut', 0), buildPin('Col', 0, 35)])).toEqual([
      ['Hut', false],
      ['Col', true],
    ]);
  });

  it('leaves the later of two overlapping waypoints as a dot', async () => {
    expect(await getLabelStates([buildPin('Hut', 0), buildPin('Col', 5)])).toEqual([['Hut', true]]);
  });

  it('prefers the selected waypoint', async () => {
    expect(await getLabelStates([buildPin('Hut', 0), buildPin('Col', 5)], 'Col')).toEqual([
      ['Col', true],
    ]);
  });

  it('hides a label that would overlap an obstacle', async () => {
    expect(await getLabelStates([buildPin('Hut', 0)], null, [buildObstacle(45)])).toEqual([
      ['Hut', false],
    ]);
  });

  it('leaves a waypoint as a dot when its pin would overlap an obstacle', async () => {
    expect(await getLabelStates([buildPin('Hut', 0)], null, [buildObstacle(20)])).toEqual([]);
  });

  it('places the selected waypoint over an obstacle', async () => {
    expect(await getLabelStates([buildPin('Hut', 0)], 'Hut', [buildObstacle(20)])).toEqual([
      ['Hut', true],
    ]);
  });

  it('places 40 pins among 10,000 waypoints', async () => {
    expect(await getLabelStates(buildGrid())).toHaveLength(40);
  });

  it('places no pin outside the view when there are many waypoints', async () => {
    expect(await getLabelStates([...buildGrid(5000), buildPin('Hut', 0)])).toEqual([['Hut', true]]);
  });
});

describe('findPressedWaypoint', () => {
  const waypoints = [buildPin('Hut', 0), buildPin('Col', 20)];

  it('returns the nearest dot under the touch', async () => {
    expect(await findPressedWaypoint(waypoints, VIEWPORT, buildPin('Touch', 14))).toBe(
      waypoints[1],
    );
  });

  it('returns nothing for a touch more than 22 points from every dot', async () => {
    expect(await findPressedWaypoint(waypoints, VIEWPORT, buildPin('Touch', 43))).toBeUndefined();
  });

  it('finds a dot across the antimeridian', async () => {
    const waypoint = buildWaypoint({ lat: 0, lon: -179.999 });
    const center = { lat: 0, lon: 179.999 };

    expect(await findPressedWaypoint([waypoint], { ...VIEWPORT, center }, center)).toBe(waypoint);
  });
});
