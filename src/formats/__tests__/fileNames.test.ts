import { isSupportedFileName, removeRouteExtension } from '../fileNames';

describe('isSupportedFileName', () => {
  it.each(['a.gpx', 'a.KML', 'a.Kmz', 'a.gpx.xml', 'a.gpx (1)', 'a.gpx(2).xml', 'a.b.c.gpx'])(
    'accepts the route extension of %s',
    name => expect(isSupportedFileName(name)).toBe(true),
  );

  it.each([
    null,
    'Tour',
    'Tour 12.5 km',
    'Tour 12.5km',
    'DOC-20260101-WA0001.',
    '4.7.2026',
    'St.Anton',
  ])('accepts %s, which has no extension', name => expect(isSupportedFileName(name)).toBe(true));

  it.each(['a.txt', 'a.FIT', 'a.geojson', 'a.xml', 'a.gpx.zip', 'a.mp4', 'a.7z', 'a.pdf (1)'])(
    'rejects the extension of %s',
    name => expect(isSupportedFileName(name)).toBe(false),
  );
});

describe('removeRouteExtension', () => {
  it.each([
    ['Ridge loop.GPX', 'Ridge loop'],
    ['Ridge loop.gpx (1).xml', 'Ridge loop'],
    ['Tour 12.5 km', 'Tour 12.5 km'],
    ['DOC-WA0001.', 'DOC-WA0001'],
  ])('turns %s into %s', (name, expectedName) => {
    expect(removeRouteExtension(name)).toBe(expectedName);
  });
});
