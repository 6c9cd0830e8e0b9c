import type { Feature, LineString } from 'geojson';
import { offsetCoordinate } from '../../../test/fixtures/buildSegments';
import { buildRoutePath } from '../../geometry/buildRoutePath';
import { measureSegments } from '../../geometry/measureSegments';
import type { SegmentDraft } from '../../types/route';
import { buildDisplayLines } from '../displayLines';

export async function buildLineFixture(...drafts: SegmentDraft[]) {
  const segments = await measureSegments(drafts);
  const path = await buildRoutePath(segments);
  return { path, lines: await buildDisplayLines(segments, path) };
}

export function parseLines(geoJson: string): Feature<LineString>[] {
  return JSON.parse(geoJson).features;
}

/** Returns the whole metres north of the fixtures' origin at which the line starts and ends. */
export function getNorthExtentM({ geometry: { coordinates } }: Feature<LineString>) {
  const degreesPerMetre = offsetCoordinate(1).lat - offsetCoordinate(0).lat;
  return [coordinates[0], coordinates.at(-1)!].map(([, lat]) =>
    Math.round((lat - offsetCoordinate(0).lat) / degreesPerMetre),
  );
}
