import { buildNorthboundPoints, buildSegment } from '../../../../test/fixtures/buildSegments';
import { clearFalseZeros } from '../clearFalseZeros';

async function clearElevations(elevations: number[], stepM = 10) {
  const { points } = buildSegment(buildNorthboundPoints(elevations, stepM));
  await clearFalseZeros(points);
  return [...points.ele];
}

describe('clearFalseZeros', () => {
  it('clears a dropout between high elevations', async () => {
    expect(await clearElevations([800, 0, 0, 810])).toEqual([800, NaN, NaN, 810]);
  });

  it('clears zeros at both ends of a high line', async () => {
    expect(await clearElevations([0, 800, 0])).toEqual([NaN, 800, NaN]);
  });

  it('clears a line of zeros, also across missing values', async () => {
    expect(await clearElevations([0, NaN, 0])).toEqual([NaN, NaN, NaN]);
  });

  it.each([[[50, 0, 0, 800]], [[800, 0, 0, -50]]])(
    'keeps the zeros of %j, which has one neighbour within 50 m of sea level',
    async elevations => expect(await clearElevations(elevations)).toEqual(elevations),
  );

  it('keeps a zero whose neighbour is further away than it is high', async () => {
    expect(await clearElevations([300, 0], 301)).toEqual([300, 0]);
  });

  it('judges each run on its own', async () => {
    expect(await clearElevations([0, 5, 800, 0, 800])).toEqual([0, 5, 800, NaN, 800]);
  });
});
