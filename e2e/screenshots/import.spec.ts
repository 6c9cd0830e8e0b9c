import { readFileSync } from 'node:fs';
import { buildGpxFixture } from '../../test/fixtures/buildGpxFixture';
import { getSamplePath, overrideAdapters, pickFiles, tapControl } from '../support/appActions';
import { buildPickedFile } from '../support/buildPickedFile';
import { captureScreenshots } from '../support/captureScreenshots';
import { expect, test } from '../support/test';

const DAMAGED_FILE = buildPickedFile('sunday-ride.gpx', '<gpx><trk>');
const FILE_WITH_INVALID_POINT = buildPickedFile(
  'river.gpx',
  buildGpxFixture({
    name: 'Along the river',
    tracks: [[47.26, 147.265, 47.27].map((lat, index) => ({ lat, lon: 11.38 + index / 100 }))],
  }),
);

function readSampleFile(fileName: string) {
  return buildPickedFile(fileName, readFileSync(getSamplePath(fileName)));
}

test('progress', async ({ page }) => {
  await overrideAdapters(page, ({ fileSystem }) => {
    fileSystem.moveFile = () => new Promise(() => {});
  });
  await page.goto('/?samples=none');
  await pickFiles(page, getSamplePath('karwendel-hut-tour.gpx'));
  await expect(page.getByText('Saving the route…')).toBeVisible();
  await captureScreenshots(page, 'import-progress');
});

test('errors', async ({ page }) => {
  await overrideAdapters(page, ({ documentPicker, fileSystem }) => {
    const openPicker = documentPicker.pickFiles;
    documentPicker.pickFiles = async () =>
      (await openPicker()).map(file =>
        file.name === 'year.gpx' ? { ...file, sizeBytes: 6e7 } : file,
      );
    fileSystem.moveFile = () => Promise.reject(new Error('ENOSPC'));
  });
  await page.goto('/?samples=none');
  const filesByError = {
    unreadable: DAMAGED_FILE,
    unsupported: buildPickedFile('morning-run.fit', 'FIT'),
    'no-route-data': buildPickedFile('my-map.kml', '<kml/>'),
    'too-large': buildPickedFile('year.gpx', '<gpx/>'),
    'not-saved': FILE_WITH_INVALID_POINT,
  };
  for (const [error, file] of Object.entries(filesByError)) {
    await pickFiles(page, file);
    await expect(page.getByText('Not imported')).toBeVisible();
    await captureScreenshots(page, `import-error-${error}`);
    await page.getByText('Close').tap();
    await expect(page.getByText('Not imported')).toBeHidden();
  }
});

test('several files and an already imported file', async ({ page }) => {
  const importedFile = readSampleFile('karwendel-hut-tour.gpx');
  await page.goto('/?samples=none');
  await pickFiles(page, [
    importedFile,
    { ...importedFile, name: 'hut-tour (1).gpx' },
    DAMAGED_FILE,
    FILE_WITH_INVALID_POINT,
  ]);
  await expect(page.getByText('Imported 2 of 4 files')).toBeVisible();
  await captureScreenshots(page, 'import-results');

  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreenshots(page, 'import-results-small');

  await page.setViewportSize({ width: 390, height: 844 });
  await tapControl(page, 'Done');
  await pickFiles(page, importedFile);
  await expect(page.getByRole('heading', { name: 'Already in your Library' })).toBeVisible();
  await captureScreenshots(page, 'import-duplicate');
});

test('warnings', async ({ page }) => {
  await page.goto('/?samples=none');
  await pickFiles(page, FILE_WITH_INVALID_POINT);
  await expect(page.getByText('Skipped 1 point')).toBeVisible();
  await captureScreenshots(page, 'import-warnings');
});
