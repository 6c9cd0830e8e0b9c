import fc from 'fast-check';
import { buildWindingSegment } from '../../../test/fixtures/buildExportContent';
import {
  buildNorthboundPoints,
  buildSegment,
  offsetCoordinate,
} from '../../../test/fixtures/buildSegments';
import { PROPERTY_PARAMETERS } from '../../../test/fixtures/propertyParameters';
import type { SegmentDraft } from '../../types/route';
import { countLimitedPoints, limitPoints } from '../limitPoints';
import { countPoints } from '../points';

const segmentsArbitrary = fc.array(fc.integer({ min: 1, max: 300 }).map(buildWindingSegment));
const limitArbitrary = fc.integer({ min: 1, max: 600 });

function listEndLatitudes(segments: SegmentDraft[]) {
  return segments.map(({ points }) => [points.lat[0], points.lat.at(-1)]);
}

it('leaves a route within the limit unchanged', async () => {
  const segments = [buildWindingSegment(500)];
  expect(await limitPoints(segments, 500)).toBe(segments);
});

it('keeps exactly the limit over all segments', async () => {
  const segments = [buildWindingSegment(900), buildWindingSegment(1), buildWindingSegment(300)];
  expect(countPoints(await limitPoints(segments, 500))).toBe(500);
});

it('keeps both ends of every segment', () =>
  fc.assert(
    fc.asyncProperty(segmentsArbitrary, limitArbitrary, async (segments, limit) => {
      const limited = await limitPoints(segments, limit);
      expect(listEndLatitudes(limited)).toEqual(listEndLatitudes(segments));
    }),
    PROPERTY_PARAMETERS,
  ));

it('keeps as many points as countLimitedPoints predicts', () =>
  fc.assert(
    fc.asyncProperty(segmentsArbitrary, limitArbitrary, async (segments, limit) => {
      const limited = await limitPoints(segments, limit);
      expect(countPoints(limited)).toBe(countLimitedPoints(segments, limit));
    }),
    PROPERTY_PARAMETERS,
  ));

it('keeps the points in order, each once', async () => {
  const [{ points }] = await limitPoints([buildWindingSegment(2_000)], 500);
  expect([...points.lat]).toEqual([...new Set(points.lat.toSorted())]);
});

it('keeps the turning point of an out-and-back route', async () => {
  const coordinates = [0, 100, 200, 300, 200, 100, 0].map(northM => offsetCoordinate(northM));
  const [{ points }] = await limitPoints([buildSegment(coordinates)], 3);
  expect(points.lat[1]).toBe(offsetCoordinate(300).lat);
});

it('keeps the summit of a straight line', async () => {
  const segment = buildSegment(buildNorthboundPoints([500, 510, 520, 530, 515, 500]));
  const [{ points }] = await limitPoints([segment], 3);
  expect([...points.ele]).toEqual([500, 530, 500]);
});

it('keeps the most points of the segment that bends', async () => {
  const straight = buildSegment(buildNorthboundPoints(Array(100).fill(undefined)));
  const limited = await limitPoints([straight, buildWindingSegment(100)], 20);
  expect(limited.map(({ points }) => points.lat.length)).toEqual([2, 18]);
});
