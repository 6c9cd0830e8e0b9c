import { range } from 'd3-array';
import { buildPath, buildSegment, offsetCoordinate } from '../../../test/fixtures/buildSegments';
import { buildMeridianSegment } from '../../../test/fixtures/editedSegments';
import { snapToPath } from '../snapToPath';

/** Indexes 0 to 20 lead 2 km north, and 21 to 41 return 10 m further east. */
function buildOutAndBackPath() {
  const outbound = range(0, 2001, 100).map(northM => offsetCoordinate(northM));
  const inbound = range(2000, -1, -100).map(northM => offsetCoordinate(northM, 10));
  return buildPath(buildSegment([...outbound, ...inbound]));
}

function getCircleCoordinate(angleDeg: number) {
  const angle = (angleDeg * Math.PI) / 180;
  return offsetCoordinate(1000 * Math.cos(angle), 1000 * Math.sin(angle));
}

/** Each index is the point's angle in degrees. */
function buildCirclePath() {
  return buildPath(buildSegment(range(361).map(getCircleCoordinate)));
}

/** Has 36 segments of 10 degrees, each with 11 points. */
function buildSegmentedCirclePath() {
  const buildArc = (startDeg: number) =>
    buildSegment(range(startDeg, startDeg + 11).map(getCircleCoordinate));
  return buildPath(...range(0, 360, 10).map(buildArc));
}

it('snaps to the nearer end of the edge under the touch', async () => {
  const path = await buildPath(buildMeridianSegment([0, 100, 200, 300]));
  expect(snapToPath(path, offsetCoordinate(170, 20), { currentIndex: 0, gesture: 'drag' })).toBe(2);
});

it.each([
  { gesture: 'drag', currentIndex: 12_300 },
  { gesture: 'tap', currentIndex: 0 },
] as const)('finds the exact point under a $gesture on a dense line', async options => {
  const path = await buildPath(buildMeridianSegment(range(20_000)));
  expect(snapToPath(path, offsetCoordinate(12_345), options)).toBe(12_345);
});

it('stays on the outbound pass when the touch is on the inbound pass', async () => {
  const path = await buildOutAndBackPath();
  expect(snapToPath(path, offsetCoordinate(500, 10), { currentIndex: 0, gesture: 'drag' })).toBe(5);
});

it('stays on the inbound pass when the touch is on the outbound pass', async () => {
  const path = await buildOutAndBackPath();
  expect(snapToPath(path, offsetCoordinate(500), { currentIndex: 41, gesture: 'drag' })).toBe(36);
});

it('stays on its pass when only the other pass has a point at the touch', async () => {
  const path = await buildPath(buildMeridianSegment([0, 1000, 2000, 600, 0]));
  expect(snapToPath(path, offsetCoordinate(600), { currentIndex: 0, gesture: 'drag' })).toBe(1);
});

it('crosses the gap between two segments', async () => {
  const path = await buildPath(
    buildMeridianSegment([0, 100]),
    buildMeridianSegment([9000, 9100, 9200]),
  );
  expect(snapToPath(path, offsetCoordinate(9100), { currentIndex: 0, gesture: 'drag' })).toBe(3);
});

it.each([
  [150, 165],
  [210, 231],
])('drags across several segments to %d degrees', async (angleDeg, expectedIndex) => {
  const target = getCircleCoordinate(angleDeg + 0.2);
  const options = { currentIndex: 198, gesture: 'drag' } as const;
  expect(snapToPath(await buildSegmentedCirclePath(), target, options)).toBe(expectedIndex);
});

it('drags from the first segment of a loop onto its last with wrapsAround', async () => {
  const options = { currentIndex: 0, gesture: 'drag', wrapsAround: true } as const;
  expect(snapToPath(await buildSegmentedCirclePath(), getCircleCoordinate(355), options)).toBe(390);
});

it('does not drag from the start of a loop onto its end', async () => {
  const path = await buildCirclePath();
  expect(snapToPath(path, getCircleCoordinate(350), { currentIndex: 0, gesture: 'drag' })).toBe(0);
});

it('drags from the start of a loop onto its end with wrapsAround', async () => {
  const path = await buildCirclePath();
  expect(
    snapToPath(path, getCircleCoordinate(350), {
      currentIndex: 0,
      gesture: 'drag',
      wrapsAround: true,
    }),
  ).toBe(350);
});

it('jumps from the start of a loop to its end on a tap', async () => {
  const path = await buildCirclePath();
  expect(snapToPath(path, getCircleCoordinate(350), { currentIndex: 0, gesture: 'tap' })).toBe(350);
});
