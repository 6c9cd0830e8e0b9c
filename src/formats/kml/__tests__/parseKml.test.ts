import { listColumn, parseFixture } from '../../../../test/fixtures/parseFixture';

const POINT = '<Point><coordinates>11,47,600</coordinates></Point>';
const RING = '<LinearRing><coordinates>0,0 0,1 1,1 0,0</coordinates></LinearRing>';
const POLYGON = `<Polygon><outerBoundaryIs>${RING}</outerBoundaryIs></Polygon>`;

function buildLine(tuples: string, altitudeMode = 'absolute') {
  return `<LineString><altitudeMode>${altitudeMode}</altitudeMode><coordinates>${tuples}</coordinates></LineString>`;
}

function buildData(name: string, value: string) {
  return `<ExtendedData><Data name="${name}"><value>${value}</value></Data></ExtendedData>`;
}

function parsePlacemark(content: string) {
  return parseFixture(`<kml><Folder><Placemark>${content}</Placemark></Folder></kml>`);
}

describe('KML lines', () => {
  it('reads nested lines and tracks in document order as one group', async () => {
    const route = await parsePlacemark(`<name>Day 1</name><MultiGeometry>${buildLine('1,1')}
      <gx:MultiTrack><gx:Track><gx:coord>2 1</gx:coord></gx:Track></gx:MultiTrack>
      ${buildLine('3,1')}</MultiGeometry>`);
    expect(listColumn(route, 'lon')).toEqual([[1], [2], [3]]);
    expect(route.segments).toMatchObject(
      Array(3).fill({ kind: 'track', name: 'Day 1', groupIndex: 0 }),
    );
  });

  it.each([
    '11,47,600 12,48,700',
    '\r\n\t11,47,600\r\n\t12,48,700\r\n',
    '11, 47, 600 12 ,48 ,700',
    '11,47,600, 12,48,700,',
    '+11.,047,6e2 12,48,700',
    '11,47,600\u00a012,48,700',
    '11,47,600&#10;12,48,700',
    '<![CDATA[11,47,600 12,48,700]]>',
    '11,47,600 <!-- 0,0,0 --> 12,48,700',
  ])('reads the tuples %j', async tuples => {
    const route = await parsePlacemark(buildLine(tuples));
    expect(listColumn(route, 'lon')).toEqual([[11, 12]]);
    expect(listColumn(route, 'lat')).toEqual([[47, 48]]);
    expect(listColumn(route, 'ele')).toEqual([[600, 700]]);
  });

  it.each([',', ', '])('reads every tuple of a long line with %j between values', async comma => {
    const longitudes = Array.from({ length: 9000 }, (_, index) => (index - 4500.5) / 100);
    const route = await parsePlacemark(
      buildLine(longitudes.map(lon => `${lon}${comma}47`).join(' ')),
    );
    expect(listColumn(route, 'lon')).toEqual([longitudes]);
  });

  it.each([
    ['has no altitudes', buildLine('11,47 12,48')],
    ['is clamped to the ground', buildLine('11,47,0 12,48,0')],
    ['is relative to the ground', buildLine('11,47,20 12,48,20', 'relativeToGround')],
  ])('gives no elevation to a line that %s', async (_, line) => {
    expect(listColumn(await parsePlacemark(line), 'ele')).toEqual([[NaN, NaN]]);
  });

  it('pairs when and coord by index, also past an empty coord', async () => {
    const route = await parsePlacemark(`<gx:Track>
      <when>1970-01-01T00:00:01Z</when><when>1970-01-01T00:00:02Z</when><when>1970-01-01T00:00:03Z</when>
      <gx:coord>1 1 5</gx:coord><gx:coord/><gx:coord>3 1 5</gx:coord><gx:coord>4 1 5</gx:coord>
    </gx:Track>`);
    expect(listColumn(route, 'lon')).toEqual([[1, 3, 4]]);
    expect(listColumn(route, 'time')).toEqual([[1000, 3000, NaN]]);
  });

  it('reads the segment kind from ExtendedData', async () => {
    const { segments } = await parsePlacemark(buildData('kind', 'route') + buildLine('1,1'));
    expect(segments[0].kind).toBe('route');
  });

  it('accepts a root other than kml', async () => {
    const route = await parseFixture(`<Placemark>${buildLine('1,2')}</Placemark>`);
    expect(listColumn(route, 'lat')).toEqual([[2]]);
  });

  it('skips and counts polygons and rings', async () => {
    const route = await parsePlacemark(`<MultiGeometry>${POLYGON}${RING}${POINT}</MultiGeometry>`);
    expect(route).toMatchObject({ segments: [], warnings: { skippedShapeCount: 2 } });
  });
});

describe('KML waypoints', () => {
  it('reads every field', async () => {
    const { waypoints } = await parsePlacemark(`<name>Hut</name><description>Open</description>
      <TimeStamp><when>2026-07-04T07:00:00Z</when></TimeStamp>${buildData('symbol', 'Lodge')}${POINT}`);
    expect(waypoints).toEqual([
      {
        lat: 47,
        lon: 11,
        ele: 600,
        time: '2026-07-04T07:00:00.000Z',
        name: 'Hut',
        description: 'Open',
        symbol: 'Lodge',
      },
    ]);
  });

  it.each([
    [
      'Data',
      '<Data name="Beds"><value>40</value></Data><Data name="Phone"/><Data name="Open"><value>July</value></Data>',
    ],
    [
      'SimpleData',
      '<SchemaData><SimpleData name="Beds">40</SimpleData><SimpleData name="Open">July</SimpleData></SchemaData>',
    ],
  ])('lists %s fields in place of a missing description', async (_, fields) => {
    const { waypoints } = await parsePlacemark(`<ExtendedData>${fields}</ExtendedData>${POINT}`);
    expect(waypoints[0].description).toBe('Beds: 40\nOpen: July');
  });

  it.each(['symbol', 'placepageUri'])('does not list the internal field %s', async name => {
    const { waypoints } = await parsePlacemark(buildData(name, 'value') + POINT);
    expect(waypoints[0].description).toBe('');
  });

  it.each([
    '<coordinates>11,47,0</coordinates>',
    '<altitudeMode>relativeToGround</altitudeMode><coordinates>11,47,20</coordinates>',
  ])('gives no elevation to the point %s', async content => {
    const { waypoints } = await parsePlacemark(`<Point>${content}</Point>`);
    expect(waypoints[0].ele).toBeNull();
  });

  it.each([
    ['CDATA', '<![CDATA[<b>Beds</b> &amp; food<br>Open]]>'],
    ['escaped text', '&lt;b&gt;Beds&lt;/b&gt; &amp;amp; food&lt;br&gt;Open'],
    ['child elements', '<b>Beds</b> &amp; food<br/>Open'],
  ])('converts an HTML description in %s to plain text', async (_, description) => {
    const { waypoints } = await parsePlacemark(`<description>${description}</description>${POINT}`);
    expect(waypoints[0].description).toBe('Beds & food\nOpen');
  });
});

describe('KML without route data', () => {
  it.each([
    ['onlyPolygons', `<Placemark>${POLYGON}</Placemark>`],
    ['onlyAddresses', '<Placemark><address>Innsbruck</address></Placemark>'],
    ['onlyNetworkLinks', '<NetworkLink><Link><href>map.kml</href></Link></NetworkLink>'],
    ['noGeometry', `<Placemark>${buildLine('')}</Placemark>`],
  ])('is rejected with the reason %s', async (reason, content) => {
    await expect(parseFixture(`<kml>${content}</kml>`)).rejects.toMatchObject({ reason });
  });
});
