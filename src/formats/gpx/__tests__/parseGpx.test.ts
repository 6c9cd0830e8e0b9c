import { listColumn, parseFixture } from '../../../../test/fixtures/parseFixture';

function parseGpxContent(content: string) {
  return parseFixture(`<gpx>${content}</gpx>`);
}

function parseTrackPoints(points: string) {
  return parseGpxContent(`<trk><trkseg>${points}</trkseg></trk>`);
}

describe('GPX lines', () => {
  it('gives the segments of one trk or rte one name and group, in document order', async () => {
    const { segments } = await parseGpxContent(`
      <rte><name>Plan</name><rtept lat="1" lon="1"/></rte>
      <trk><name>Day 1</name>
        <trkseg><trkpt lat="2" lon="1"/></trkseg><trkseg><trkpt lat="3" lon="1"/></trkseg>
      </trk>`);
    expect(segments).toMatchObject([
      { kind: 'route', name: 'Plan', groupIndex: 0 },
      { kind: 'track', name: 'Day 1', groupIndex: 1 },
      { kind: 'track', name: 'Day 1', groupIndex: 1 },
    ]);
  });

  it('drops empty segments and leaves no gap in the group indexes', async () => {
    const { segments } = await parseGpxContent(
      '<trk><trkseg/></trk><rte/><trk><trkseg/><trkseg><trkpt lat="1" lon="1"/></trkseg></trk>',
    );
    expect(segments).toMatchObject([{ name: null, groupIndex: 0 }]);
  });

  it('reads the points of a trk that has no trkseg', async () => {
    const route = await parseGpxContent('<trk><trkpt lat="1" lon="1"/></trk>');
    expect(listColumn(route, 'lat')).toEqual([[1]]);
  });

  it("puts Garmin's shaping points after their route point", async () => {
    const route = await parseGpxContent(`<rte>
      <rtept lat="1" lon="1"><extensions><gpxx:RoutePointExtension>
        <gpxx:rpt lat="2" lon="1"/><gpxx:rpt lat="3" lon="1"/>
      </gpxx:RoutePointExtension></extensions></rtept>
      <rtept lat="4" lon="1"/></rte>`);
    expect(listColumn(route, 'lat')).toEqual([[1, 2, 3, 4]]);
  });

  it('keeps the order of regular and irregular points', async () => {
    const route = await parseTrackPoints(
      `<trkpt lat="1" lon="9"/><trkpt lat="2" lon="9"><link href="a"/></trkpt><trkpt lon='9' lat='3'/>`,
    );
    expect(listColumn(route, 'lat')).toEqual([[1, 2, 3]]);
  });

  it.each([
    'lat="91" lon="1"',
    'lat="1" lon="-180.1"',
    'lat="" lon="1"',
    'lat="N47" lon="1"',
    'lat="1"',
  ])('skips and counts the point %s', async attributes => {
    const route = await parseTrackPoints(`<trkpt ${attributes}/><trkpt lat="0" lon="180"/>`);
    expect(listColumn(route, 'lon')).toEqual([[180]]);
    expect(route.warnings.skippedPointCount).toBe(1);
  });

  it('reads decimal commas', async () => {
    const route = await parseTrackPoints('<trkpt lat="47,5" lon="11"><ele>600,25</ele></trkpt>');
    expect([listColumn(route, 'lat'), listColumn(route, 'ele')]).toEqual([[[47.5]], [[600.25]]]);
  });

  it.each(['', ' ', 'NaN', 'Infinity', '1e999', '9999', '-9999.0', '-32768', '1e25', '2147483647'])(
    'treats the elevation %j as missing',
    async ele => {
      const route = await parseTrackPoints(
        `<trkpt lat="1" lon="1"><ele>5</ele></trkpt><trkpt lat="1" lon="1"><ele>${ele}</ele></trkpt>`,
      );
      expect(listColumn(route, 'ele')).toEqual([[5, NaN]]);
    },
  );

  it.each([-430, -10_900, 35_000])('keeps the extreme elevation %d', async ele => {
    const route = await parseTrackPoints(`<trkpt lat="1" lon="1"><ele>${ele}</ele></trkpt>`);

    expect(listColumn(route, 'ele')).toEqual([[ele]]);
  });

  it('reads a time that precedes the elevation', async () => {
    const route = await parseTrackPoints(
      '<trkpt lat="1" lon="1"><time>1970-01-01T00:00:07Z</time><ele>600</ele></trkpt>',
    );
    expect([listColumn(route, 'time'), listColumn(route, 'ele')]).toEqual([[[7000]], [[600]]]);
  });

  it.each([
    ['Hiking', 'hiking'],
    ['walking', 'hiking'],
    ['mountain_biking', 'cycling'],
    ['EBikeRide', 'cycling'],
    ['trail_running', 'running'],
    ['9', 'running'],
    ['18', 'cycling'],
    ['motorcycling', 'travel'],
    ['strength training', 'unknown'],
  ])('reads the type %s as the activity %s', async (type, expectedHint) => {
    const route = await parseGpxContent(`<rte><type>${type}</type><rtept lat="1" lon="1"/></rte>`);
    expect(route.activityHint).toBe(expectedHint);
  });
});

describe('an export that another app has changed', () => {
  function buildTrack(lat: number, extensions = '') {
    return `<trk><extensions>${extensions}</extensions><trkpt lat="${lat}" lon="1"/></trk>`;
  }

  it('keeps the document order when a group has no groupIndex', async () => {
    const route = await parseGpxContent(
      buildTrack(1, '<groupIndex>1</groupIndex>') +
        buildTrack(2, '<groupIndex>0</groupIndex>') +
        buildTrack(3),
    );

    expect(listColumn(route, 'lat')).toEqual([[1], [2], [3]]);
  });

  it('includes the groups in statistics when only excluded ones remain', async () => {
    const route = await parseGpxContent(
      buildTrack(1, '<isIncludedInStats>false</isIncludedInStats>'),
    );

    expect(route.segments).toMatchObject([{ isIncludedInStats: true }]);
  });
});

describe('GPX waypoints', () => {
  it('reads every field', async () => {
    const { waypoints } = await parseGpxContent(`<wpt lat="47" lon="11"><ele>0</ele>
      <time>2026-07-04T09:00:00+02:00</time><name>Hut</name><desc>Open</desc><sym>Lodge</sym></wpt>`);
    expect(waypoints).toEqual([
      {
        lat: 47,
        lon: 11,
        ele: 0,
        time: '2026-07-04T07:00:00.000Z',
        name: 'Hut',
        description: 'Open',
        symbol: 'Lodge',
      },
    ]);
  });

  it('leaves absent fields empty', async () => {
    const { waypoints } = await parseGpxContent('<wpt lat="47" lon="11"/>');
    expect(waypoints).toMatchObject([{ ele: null, time: null, description: '', symbol: null }]);
  });

  it('finds a waypoint inside a track', async () => {
    const { waypoints } = await parseTrackPoints('<trkpt lat="1" lon="1"/><wpt lat="2" lon="1"/>');
    expect(waypoints).toMatchObject([{ lat: 2 }]);
  });

  it('uses the comment when there is no description', async () => {
    const { waypoints } = await parseGpxContent('<wpt lat="1" lon="1"><cmt>Spring</cmt></wpt>');
    expect(waypoints[0].description).toBe('Spring');
  });

  it('skips and counts a waypoint without coordinates', async () => {
    const route = await parseGpxContent('<wpt/><wpt lat="1" lon="1"/>');
    expect(route).toMatchObject({ waypoints: [{ lat: 1 }], warnings: { skippedPointCount: 1 } });
  });
});
