import { listColumn, parseFixture } from '../../../../test/fixtures/parseFixture';

function parseLines(...lines: string[]) {
  const geometries = lines.map(
    tuples => `<LineString><coordinates>${tuples}</coordinates></LineString>`,
  );
  return parseFixture(`<kml>${geometries.join('')}</kml>`);
}

describe('a point at 0°, 0°', () => {
  it('is skipped and counted in a recording made elsewhere', async () => {
    const route = await parseLines('0,0,1 11.1,47,2 11.2,47,3 0,0,4 11.3,47,5');
    expect(listColumn(route, 'ele')).toEqual([[2, 3, 5]]);
    expect(route.warnings.skippedPointCount).toBe(2);
  });

  it('leaves no empty segment or group', async () => {
    const { segments } = await parseLines('0,0 0,0', '11.1,47 11.2,47');
    expect(segments).toMatchObject([{ groupIndex: 0 }]);
  });

  it.each([
    ['another point is near it', '0,0 1,1 20,20 21,20', [0, 1, 20, 21]],
    ['all points are far apart', '0,0 45,0 90,0', [0, 45, 90]],
    ['there is no other position', '0,0 0,0', [0, 0]],
  ])('is kept when %s', async (_, tuples, expectedLongitudes) => {
    expect(listColumn(await parseLines(tuples), 'lon')).toEqual([expectedLongitudes]);
  });

  it('is told apart from points on the equator and the prime meridian', async () => {
    const route = await parseLines('37,0 37.1,0 0,0 0,51');
    expect(listColumn(route, 'lat')).toEqual([[0, 0, 51]]);
  });
});
