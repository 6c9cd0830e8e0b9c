import type { Page } from '@playwright/test';
import { buildGpxFixture } from '../../test/fixtures/buildGpxFixture';
import { overrideAdapters, tapControl } from '../support/appActions';
import { captureScreenshots, doubleTextSize } from '../support/captureScreenshots';
import { buildPickedFile } from '../support/buildPickedFile';
import { expect, test } from '../support/test';
import { dragByTouch } from '../support/touch';

const LONG_NAME =
  'Huts, springs and viewpoints of the Karwendel and Wetterstein ranges between Scharnitz and Pertisau.';

function getRow(page: Page, routeName: string) {
  return page.getByText(routeName, { exact: true });
}

async function openLibrary(page: Page) {
  await page.goto('/');
  await expect(getRow(page, 'Three lakes run')).toBeVisible();
}

async function selectTwoRoutes(page: Page, selectLabel = 'Select routes') {
  await tapControl(page, selectLabel);
  await page.getByRole('checkbox').nth(0).tap();
  await page.getByRole('checkbox').nth(1).tap();
}

test('loading and load failure', async ({ page }) => {
  await overrideAdapters(page, ({ database }) => {
    const execute = database.execute.bind(database);
    database.execute = (sql, parameters) =>
      sql.includes('ORDER BY importedAt')
        ? new Promise((_, reject) => addEventListener('keyup', reject))
        : execute(sql, parameters);
  });
  await page.goto('/?samples=none');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreenshots(page, 'library-loading');

  await page.keyboard.press('Shift');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshots(page, 'library-load-failure');
});

test('empty', async ({ page }) => {
  await page.goto('/?samples=none');
  await expect(page.getByText('No routes yet')).toBeVisible();
  await captureScreenshots(page, 'library-empty');
});

test('list, swipe, delete confirmation and no match', async ({ page }) => {
  await openLibrary(page);
  await captureScreenshots(page, 'library');

  await dragByTouch(getRow(page, 'Three lakes run'), -140, 0);
  await captureScreenshots(page, 'library-swiped');

  await tapControl(page, 'Delete');
  await captureScreenshots(page, 'library-delete-confirmation');

  await tapControl(page, 'Cancel');
  await page.getByRole('searchbox').fill('Dolomites');
  await captureScreenshots(page, 'library-no-match');
});

test('selection and merge', async ({ page }) => {
  await openLibrary(page);
  await selectTwoRoutes(page);
  await captureScreenshots(page, 'library-selection');

  await tapControl(page, 'Merge');
  await captureScreenshots(page, 'library-merge');
});

test('landscape, tablet and large text', async ({ page }) => {
  await openLibrary(page);
  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreenshots(page, 'library-landscape');

  await page.setViewportSize({ width: 820, height: 1180 });
  await captureScreenshots(page, 'library-tablet');

  await page.setViewportSize({ width: 390, height: 844 });
  await doubleTextSize(page);
  await captureScreenshots(page, 'library-large-text');
});

test.describe('small phone in Spanish', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'es-ES' });

  test('long name, selection and merge', async ({ page }) => {
    const waypoints = [0, 1, 2, 3, 4, 5].map(index => ({
      lat: 47 + Math.sin(index * 2) / 50,
      lon: 11 + index / 100,
    }));
    await openLibrary(page);
    const content = buildGpxFixture({ name: LONG_NAME, waypoints });
    page.once('filechooser', chooser => chooser.setFiles(buildPickedFile('huts.gpx', content)));
    await tapControl(page, 'Importar');
    await tapControl(page, 'Atrás');
    await captureScreenshots(page, 'library-small');

    await selectTwoRoutes(page, 'Seleccionar rutas');
    await captureScreenshots(page, 'library-selection-small');

    await tapControl(page, 'Unir');
    await captureScreenshots(page, 'library-merge-small');
  });
});
