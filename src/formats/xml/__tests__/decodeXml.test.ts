import { listColumn, parseFixture } from '../../../../test/fixtures/parseFixture';

function buildGpx(encoding: string, name: string) {
  return `<?xml version='1.0' encoding='${encoding}'?>\r\n<gpx><rte><name>${name}</name><rtept lat="47" lon="11"/></rte></gpx>`;
}

describe('text decoding', () => {
  it.each([
    ['ISO-8859-1', 'H\xfctte', 'Hütte'],
    ['windows-1251', '\xc3\xee\xf0\xe0', 'Гора'],
    ['Shift_JIS', '\x95\x78\x8e\x6d\x8e\x52', '富士山'],
    ['GB2312', '\xc9\xbd', '山'],
    // The bytes of this character are `<>`.
    ['ISO-2022-JP', '\x1b$B<>\x1b(B', '湿'],
  ])('follows the declared encoding %s', async (encoding, nameBytes, expectedName) => {
    const route = await parseFixture(Buffer.from(buildGpx(encoding, nameBytes), 'latin1'));
    expect(route.name).toBe(expectedName);
  });

  const utf16 = Buffer.from(`\ufeff${buildGpx('UTF-8', 'Hütte 🥾')}`, 'utf16le');

  it.each([
    ['UTF-8', Buffer.from(`\ufeff${buildGpx('ISO-8859-1', 'Hütte 🥾')}`)],
    ['UTF-16LE', utf16],
    ['UTF-16BE', Buffer.from(utf16).swap16()],
  ])('follows the byte order mark of %s, not the declaration', async (_, bytes) => {
    const route = await parseFixture(bytes);
    expect([route.name, listColumn(route, 'lat')]).toEqual(['Hütte 🥾', [[47]]]);
  });

  it('reads UTF-8 that declares itself as UTF-16', async () => {
    expect((await parseFixture(buildGpx('utf-16', 'Hütte'))).name).toBe('Hütte');
  });

  it('rejects an unknown encoding', async () => {
    await expect(parseFixture(buildGpx('x-none', 'Hut'))).rejects.toMatchObject({
      reason: 'unknownEncoding',
    });
  });
});
