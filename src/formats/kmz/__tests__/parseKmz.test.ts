import JSZip from 'jszip';
import { buildZipBomb } from '../../../../test/fixtures/buildZipBomb';
import { parseFixture } from '../../../../test/fixtures/parseFixture';
import { CancellationError } from '../../../utils/CancellationError';

function buildKml(name: string) {
  return `<Placemark><name>${name}</name><Point><coordinates>11,47</coordinates></Point></Placemark>`;
}

function buildKmz(entries: Record<string, string>, compression: JSZip.Compression = 'DEFLATE') {
  const archive = new JSZip();
  Object.entries(entries).forEach(([path, content]) => archive.file(path, content));
  return archive.generateAsync({ type: 'nodebuffer', compression });
}

async function listWaypointNames(entries: Record<string, string>) {
  const { waypoints } = await parseFixture(await buildKmz(entries));
  return waypoints.map(waypoint => waypoint.name);
}

describe('KMZ', () => {
  it('is recognized by its content, whatever the file name', async () => {
    const kmz = await buildKmz({ 'doc.kml': buildKml('Hut') });
    expect((await parseFixture(kmz, { fileName: 'route.gpx' })).sourceFormat).toBe('kmz');
  });

  it('reads only the first KML entry in archive order', async () => {
    const entries = { 'icon.png': '', 'files/z.KML': buildKml('Hütte'), 'doc.kml': buildKml('B') };
    expect(await listWaypointNames(entries)).toEqual(['Hütte']);
  });

  it('ignores macOS metadata', async () => {
    const entries = { '__MACOSX/._doc.kml': '\0\x05', 'doc.kml': buildKml('Hut') };
    expect(await listWaypointNames(entries)).toEqual(['Hut']);
  });

  it('reads all other entries when the first has no geometry', async () => {
    const entries = { 'doc.kml': '<NetworkLink/>', 'a.kml': buildKml('A'), 'b.kml': buildKml('B') };
    expect(await listWaypointNames(entries)).toEqual(['A', 'B']);
  });

  it('rejects an archive without a KML entry', async () => {
    const kmz = await buildKmz({ 'notes.txt': 'Hut' });
    await expect(parseFixture(kmz)).rejects.toMatchObject({ reason: 'archiveWithoutKml' });
  });

  it('rejects a truncated archive', async () => {
    const kmz = await buildKmz({ 'doc.kml': buildKml('Hut') });
    await expect(parseFixture(kmz.subarray(0, 60))).rejects.toMatchObject({
      reason: 'damagedArchive',
    });
  });

  it('rejects an entry in which a coordinate was corrupted', async () => {
    const kmz = await buildKmz({ 'doc.kml': buildKml('Hut') }, 'STORE');
    kmz.write('11,48', kmz.indexOf('11,47'));
    await expect(parseFixture(kmz)).rejects.toMatchObject({ reason: 'damagedArchive' });
  });

  it('rejects an entry that inflates past 100 MiB, whatever size it declares', async () => {
    const kmz = await buildZipBomb(101);
    await expect(parseFixture(kmz)).rejects.toMatchObject({ reason: 'archiveTooLarge' });
  });

  it('counts the entries together against the inflated size limit', async () => {
    const kmz = await buildZipBomb(100, new JSZip().file('links.kml', '<NetworkLink/>'));
    await expect(parseFixture(kmz)).rejects.toMatchObject({ reason: 'archiveTooLarge' });
  });

  it('stops inflating when it is cancelled', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(parseFixture(await buildZipBomb(101), options)).rejects.toThrow(CancellationError);
  });
});
