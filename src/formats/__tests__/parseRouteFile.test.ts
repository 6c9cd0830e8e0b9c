import { buildGpxFixture } from '../../../test/fixtures/buildGpxFixture';
import { buildNorthboundPoints } from '../../../test/fixtures/buildSegments';
import { parseFixture } from '../../../test/fixtures/parseFixture';
import { CancellationError } from '../../utils/CancellationError';

const ROUTE = '<rte><name>Plan</name><rtept lat="5" lon="5"/></rte>';
const TRACK = '<trk><name>Day 1</name><trkseg><trkpt lat="1" lon="1"/></trkseg></trk>';
const POINT =
  '<Placemark><name>Hut</name><Point><coordinates>1,1</coordinates></Point></Placemark>';
const UNNAMED_GPX = '<gpx><wpt lat="1" lon="1"/></gpx>';

describe('names', () => {
  it.each([
    ['GPX 1.1 metadata', `<gpx><metadata><name>Tour</name></metadata>${TRACK}</gpx>`],
    ['a GPX 1.0 root', `<gpx><name> Tour </name>${TRACK}</gpx>`],
    ['a KML Document', `<kml><Document><name>Tour</name>${POINT}</Document></kml>`],
  ])('takes the route name from %s', async (_, content) => {
    expect((await parseFixture(content, { fileName: 'file.gpx' })).name).toBe('Tour');
  });

  it("falls back to the first track's name, not the author's", async () => {
    const gpx = `<gpx><metadata><author><name>Ana</name></author></metadata>${ROUTE}${TRACK}</gpx>`;
    expect((await parseFixture(gpx, { fileName: 'file.gpx' })).name).toBe('Day 1');
  });

  it('falls back to the file name', async () => {
    expect((await parseFixture(UNNAMED_GPX, { fileName: 'Ridge.gpx' })).name).toBe('Ridge');
  });

  it('falls back to the translated name', async () => {
    expect((await parseFixture(UNNAMED_GPX, { fileName: '.gpx' })).name).toBe('Untitled route');
  });

  it('numbers the unnamed waypoints', async () => {
    const waypoints = ['Hut', undefined, ' '].map(name => ({ lat: 1, lon: 1, name }));
    const route = await parseFixture(buildGpxFixture({ waypoints }));
    expect(route.waypoints.map(({ name }) => name)).toEqual(['Hut', 'Waypoint 1', 'Waypoint 2']);
  });

  it('removes the characters that XML forbids', async () => {
    const gpx = `<gpx><name>Tour \0&#0;&#2;&#55357;</name>${TRACK}</gpx>`;
    expect((await parseFixture(gpx)).name).toBe('Tour');
  });

  it('joins the lines of a name', async () => {
    const gpx = `<gpx><name>Tour du \r\n\t\tlac</name>${TRACK}</gpx>`;
    expect((await parseFixture(gpx)).name).toBe('Tour du lac');
  });

  it('cuts and counts text that is too long', async () => {
    const waypoints = [{ lat: 1, lon: 1, name: 'b'.repeat(81), desc: 'c'.repeat(501) }];
    expect(await parseFixture(buildGpxFixture({ name: 'a'.repeat(101), waypoints }))).toMatchObject(
      {
        name: 'a'.repeat(100),
        waypoints: [{ name: 'b'.repeat(80), description: 'c'.repeat(500) }],
        warnings: { truncatedTextCount: 3 },
      },
    );
  });
});

describe('statistics', () => {
  it('excludes a route that repeats a track', async () => {
    const points = buildNorthboundPoints([600, 700], 1000);
    const { segments } = await parseFixture(
      buildGpxFixture({ routes: [points], tracks: [points] }),
    );
    expect(segments).toMatchObject([
      { kind: 'route', isIncludedInStats: false },
      { kind: 'track', isIncludedInStats: true },
    ]);
  });
});

describe('errors', () => {
  it.each([
    ['an empty file', 'emptyFile', ''],
    ['a truncated file', 'malformedXml', '<gpx><trk><trkseg><trkpt lat="1" lon="1"/>'],
    ['a file without points', 'noGeometry', '<gpx><trk><trkseg/></trk></gpx>'],
    ['another kind of XML', 'noGeometry', '<html><body>Sign in</body></html>'],
    [
      'an entity declaration',
      'entityDeclaration',
      `<!DOCTYPE gpx [<!ENTITY a "b">]>${UNNAMED_GPX}`,
    ],
    ['100,000 nested elements', 'excessiveNesting', '<a>'.repeat(1e5) + '</a>'.repeat(1e5)],
    ['2,000,001 elements', 'tooManyElements', `<gpx>${'<a/>'.repeat(2e6)}</gpx>`],
  ])('rejects %s with the reason %s', async (_, reason, content) => {
    await expect(parseFixture(content)).rejects.toMatchObject({ name: 'ImportError', reason });
  });
});

describe.each([
  ['points', buildGpxFixture({ tracks: [buildNorthboundPoints(Array(8000).fill(600))] })],
  ['waypoints', buildGpxFixture({ waypoints: buildNorthboundPoints(Array(2000).fill(600)) })],
])('a file with many %s', (_, gpx) => {
  it('reports progress that rises to 1 without a large jump', async () => {
    const fractions = [0];
    await parseFixture(gpx, { onProgress: fraction => fractions.push(fraction) });
    const steps = fractions.slice(1).map((fraction, index) => fraction - fractions[index]);
    expect(steps.filter(step => step < 0 || step > 0.25)).toEqual([]);
    expect(fractions.at(-1)).toBe(1);
  });

  it('stops at once when it is cancelled', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    const result = parseFixture(gpx, { signal: controller.signal, onProgress });
    await expect(result).rejects.toThrow(CancellationError);
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
