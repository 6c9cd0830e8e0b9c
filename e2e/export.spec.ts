import JSZip from 'jszip';
import { readFile } from 'node:fs/promises';
import { getSamplePath, openSampleRoute, tapControl } from './support/appActions';
import { expect, test } from './support/test';

test('downloads a KMZ export with every point, under the typed name', async ({ page }) => {
  await openSampleRoute(page, 'Nordkette ridge loop');
  await tapControl(page, 'Route menu');
  await tapControl(page, /^Export/);
  await tapControl(page, 'KMZ', 'radio');
  await page.getByRole('textbox', { name: 'File name' }).fill('Sunday 1/2');
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('dialog', { name: 'Export' }).getByLabel('Export', { exact: true }).tap();

  const download = await downloadEvent;
  const { files } = await JSZip.loadAsync(await readFile(await download.path()));
  const source = await readFile(getSamplePath('nordkette-ridge-loop.gpx'), 'utf8');
  expect(download.suggestedFilename()).toBe('Sunday 1-2.kmz');
  expect((await files['doc.kml'].async('string')).split('<gx:coord>')).toHaveLength(
    source.split('<trkpt').length,
  );
});
