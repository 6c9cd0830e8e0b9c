import type { Feature, Point } from 'geojson';
import {
  buildPath,
  buildSegment,
  offsetCoordinate,
  type FixturePoint,
} from '../../../test/fixtures/buildSegments';
import { buildArrowGeoJson } from '../pointGeoJson';

async function buildArrows(...lines: FixturePoint[][]): Promise<Feature<Point>[]> {
  const path = await buildPath(...lines.map(points => buildSegment(points)));
  return JSON.parse(buildArrowGeoJson(path, 12)).features;
}

function listBearings(arrows: Feature[]) {
  return arrows.map(arrow => Math.round(arrow.properties?.bearingDeg));
}

it('puts an arrow at every 10% of the length', async () => {
  const arrows = await buildArrows([
    { lat: 0, lon: 0 },
    { lat: 0, lon: 10 },
  ]);

  expect(arrows.map(arrow => arrow.geometry.coordinates[0])).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

it('points each arrow along its own segment, never across a gap', async () => {
  const southboundLine = [offsetCoordinate(510), offsetCoordinate(0)];
  const westboundLine = [offsetCoordinate(0, 2490), offsetCoordinate(0, 2000)];

  const arrows = await buildArrows(southboundLine, westboundLine);

  expect(listBearings(arrows)).toEqual([180, 180, 180, 180, 180, 270, 270, 270, 270]);
});

it('points east across the antimeridian', async () => {
  const arrows = await buildArrows([
    { lat: 0, lon: 179 },
    { lat: 0, lon: -179 },
  ]);

  expect(listBearings(arrows)).toEqual(Array(9).fill(90));
});

it('has no arrows without a length', async () => {
  expect(await buildArrows([offsetCoordinate(0), offsetCoordinate(0)])).toEqual([]);
});
