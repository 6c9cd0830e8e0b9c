import {
  buildSegment,
  buildWaypoint,
  offsetCoordinate,
} from '../../../test/fixtures/buildSegments';
import { selectNearbyWaypoints } from '../selectNearbyWaypoints';

const LINE = [offsetCoordinate(0), offsetCoordinate(4_000)];
const NEAR = buildWaypoint({ name: 'Near', ...offsetCoordinate(2_000, 490) });
const FAR = buildWaypoint({ name: 'Far', ...offsetCoordinate(2_000, 510) });

it('selects the waypoints within 500 m of the line between two points', async () => {
  expect(await selectNearbyWaypoints([buildSegment(LINE)], [FAR, NEAR])).toEqual([NEAR]);
});

it('selects waypoints along a group that is excluded from statistics', async () => {
  const segment = buildSegment(LINE, { isIncludedInStats: false });
  expect(await selectNearbyWaypoints([segment], [NEAR])).toEqual([NEAR]);
});
