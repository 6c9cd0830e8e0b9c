import type { Page } from '@playwright/test';
import { openSampleRoute, overrideAdapters, tapControl } from '../support/appActions';
import { captureScreenshots, doubleTextSize } from '../support/captureScreenshots';
import { openGeneratedRoute } from '../support/mapActions';
import { test } from '../support/test';

async function openExportSheet(page: Page, menuLabel = 'Route menu') {
  await tapControl(page, menuLabel);
  await tapControl(page, /^Export/);
  await page.getByRole('radio', { name: 'GeoJSON' }).waitFor();
}

test('export sheet', async ({ page }) => {
  // KML writes fail, and other writes never finish.
  await overrideAdapters(page, ({ fileSystem }) => {
    fileSystem.appendBase64 = path =>
      path.endsWith('.kml') ? Promise.reject(new Error('ENOSPC')) : new Promise(() => undefined);
  });
  await openSampleRoute(page, 'Karwendel gravel round');
  await openExportSheet(page);
  await captureScreenshots(page, 'export');

  const nameField = page.getByRole('textbox', { name: 'File name' });
  await tapControl(page, 'GeoJSON', 'radio');
  await nameField.clear();
  await captureScreenshots(page, 'export-empty-name');

  await nameField.fill('Gravel #1/2');
  await tapControl(page, 'KML', 'radio');
  await tapControl(page, 'Export');
  await captureScreenshots(page, 'export-failed');

  await nameField.fill('Gravel');
  await tapControl(page, 'GPX', 'radio');
  await tapControl(page, 'Export');
  await page.getByRole('progressbar').waitFor();
  await captureScreenshots(page, 'export-writing');
});

test('export options and dropped times', async ({ page }) => {
  const points = Array.from({ length: 12_000 }, (_, index) => ({
    lat: 47.27 + index / 1e6,
    lon: 11.39 + Math.sin(index / 900) / 200,
    time: index === 0 ? '2026-07-04T06:00:00Z' : undefined,
  }));
  await openGeneratedRoute(page, {
    name: 'Over the Nordkette '.repeat(6).slice(0, 100),
    tracks: [points],
    routes: [[points[0], points[11_999]]],
    waypoints: [points[6_000]],
  });
  await openExportSheet(page);
  await tapControl(page, 'KMZ', 'radio');
  await captureScreenshots(page, 'export-dropped-times');

  await tapControl(page, 'Options');
  await tapControl(page, '1,000', 'radio');
  await tapControl(page, /^Leave out timestamps/, 'switch');
  await captureScreenshots(page, 'export-options');
});

test('ZIP export', async ({ page }) => {
  await page.goto('/');
  await tapControl(page, 'Select routes');
  await tapControl(page, 'Select all');
  await tapControl(page, 'Export ZIP');
  await captureScreenshots(page, 'export-archive');
});

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR', viewport: { width: 320, height: 568 } });

  test('export sheet in little space', async ({ page }) => {
    await openSampleRoute(page, 'Nordkette ridge loop');
    await openExportSheet(page, 'Menu da rota');
    await captureScreenshots(page, 'export-small');
    await page.setViewportSize({ width: 844, height: 390 });
    await captureScreenshots(page, 'export-landscape');
    await page.setViewportSize({ width: 390, height: 844 });
    await doubleTextSize(page);
    await tapControl(page, 'Opções');
    await tapControl(page, '500', 'radio');
    await captureScreenshots(page, 'export-large-text');
  });
});
