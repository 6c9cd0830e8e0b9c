import { buildPath } from '../../../test/fixtures/buildSegments';
import { buildMeridianSegment } from '../../../test/fixtures/editedSegments';
import { moveTrimEnd, moveTrimStart } from '../trimRange';

const FULL_RANGE = { startIndex: 0, endIndex: 5 };

function buildTwoSegmentPath() {
  return buildPath(buildMeridianSegment([0, 100, 200]), buildMeridianSegment([500, 600, 700]));
}

it('stops the start one edge before the end', async () => {
  const range = moveTrimStart(await buildTwoSegmentPath(), { startIndex: 0, endIndex: 2 }, 5);
  expect(range).toEqual({ startIndex: 1, endIndex: 2 });
});

it('stops the end one edge after the start', async () => {
  const range = moveTrimEnd(await buildTwoSegmentPath(), { startIndex: 3, endIndex: 5 }, 0);
  expect(range).toEqual({ startIndex: 3, endIndex: 4 });
});

it('moves a start on the last point of a segment to the next segment', async () => {
  expect(moveTrimStart(await buildTwoSegmentPath(), FULL_RANGE, 2).startIndex).toBe(3);
});

it('moves an end on the first point of a segment to the previous segment', async () => {
  expect(moveTrimEnd(await buildTwoSegmentPath(), FULL_RANGE, 3).endIndex).toBe(2);
});
