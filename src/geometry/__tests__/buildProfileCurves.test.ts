import {
  buildNorthboundPoints,
  buildPath,
  buildSegment,
} from '../../../test/fixtures/buildSegments';
import { buildProfileCurves } from '../buildProfileCurves';

it('keeps a one-point summit of a long route', async () => {
  const elevations = Array.from({ length: 5000 }, (_, index) => (index === 3211 ? 900 : 100));
  const [curve] = await buildProfileCurves(
    await buildPath(buildSegment(buildNorthboundPoints(elevations, 600))),
  );
  expect(curve).toContainEqual({ distanceM: expect.closeTo(3211 * 600), elevationM: 900 });
});

it('breaks the curve at a segment without elevation', async () => {
  const path = await buildPath(
    ...[
      [10, 20],
      [undefined, undefined],
      [30, 40],
    ].map(elevations => buildSegment(buildNorthboundPoints(elevations))),
  );
  const curves = await buildProfileCurves(path);
  expect(curves.map(curve => curve.map(vertex => vertex.elevationM))).toEqual([
    [10, 20],
    [30, 40],
  ]);
});
