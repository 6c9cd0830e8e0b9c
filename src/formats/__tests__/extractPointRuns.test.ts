import { listColumn, parseFixture } from '../../../test/fixtures/parseFixture';
import { extractPointRuns } from '../extractPointRuns';

const TIME = '<time>2026-07-04T07:00:00Z</time>';

describe('extractPointRuns', () => {
  it.each([
    `<trkseg><trkpt lon='11' lat='47.25' /></trkseg>`,
    `<rte><rtept lat="47.25" lon="11">${TIME}<ele>5</ele></rtept></rte>`,
    `<trkseg><trkpt lat="47.25" lon="11"><ele>5</ele><name>P1</name>${TIME}</trkpt></trkseg>`,
    '<trkseg><trkpt lat="47.25" lon="11"><extensions><x:a><x:hr>9</x:hr></x:a></extensions></trkpt></trkseg>',
    '<g:trkseg><g:trkpt lat="47.25" lon="11"><g:ele>5</g:ele></g:trkpt></g:trkseg>',
    '<x:RoutePointExtension><x:rpt lat="47.25" lon="11"/></x:RoutePointExtension>',
    '<LineString><coordinates>11, 47.25 11,47.25\n11,47.25</coordinates></LineString>',
    '<gx:Track><when>2026-07-04T07:00:00Z</when><gx:coord>11 47.25</gx:coord></gx:Track>',
  ])('leaves no point of %s to the XML parser', async source => {
    const { remainder } = await extractPointRuns(source, {});
    expect(remainder).not.toContain('47.25');
  });

  it('ignores points in comments and CDATA', async () => {
    const source =
      '<rte><!-- <rtept lat="1" lon="1"/> --><![CDATA[<rtept lat="1" lon="1"/>]]></rte>';
    expect((await extractPointRuns(source, {})).remainder).toBe(source);
  });

  it('does not hide a mismatched tag inside a point', async () => {
    const gpx = '<gpx><rte><rtept lat="1" lon="1"><a><b></a></b></rtept></rte></gpx>';
    await expect(parseFixture(gpx)).rejects.toMatchObject({ reason: 'malformedXml' });
  });

  it('does not read JSON syntax as coordinates', async () => {
    const route = await parseFixture(
      '<LineString><coordinates>1,2 null,3 4,5],[6,7</coordinates></LineString>',
    );
    expect(listColumn(route, 'lon')).toEqual([[1]]);
  });

  it('keeps two imports that run at the same time apart', async () => {
    const buildGpx = (lat: string) =>
      `<gpx><rte>${`<rtept lat="${lat}" lon="1"/>`.repeat(2500)}</rte></gpx>`;
    const routes = await Promise.all([parseFixture(buildGpx('1')), parseFixture(buildGpx('2.5'))]);
    expect(routes.flatMap(route => listColumn(route, 'lat'))).toEqual([
      Array(2500).fill(1),
      Array(2500).fill(2.5),
    ]);
  });
});
