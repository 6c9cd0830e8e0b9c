import type { Page } from '@playwright/test';
import { overrideAdapters, tapControl } from '../support/appActions';
import { captureScreenshots, doubleTextSize } from '../support/captureScreenshots';
import { expect, test } from '../support/test';

async function openSettings(page: Page, title = 'Settings') {
  await page.goto('/?samples=none');
  await tapControl(page, title);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

test('Settings and its sheets', async ({ page }) => {
  await openSettings(page);
  await captureScreenshots(page, 'settings');

  await tapControl(page, /^Default map style/);
  await captureScreenshots(page, 'settings-map-style');
  await tapControl(page, 'Close');

  await tapControl(page, 'Map data and licences');
  await captureScreenshots(page, 'settings-credits');
});

test('clearing the map cache', async ({ page }) => {
  await openSettings(page);
  await tapControl(page, 'Clear map cache');
  await captureScreenshots(page, 'settings-cache-confirmation');

  await tapControl(page, 'Clear');
  await expect(page.getByText('Map cache cleared')).toBeVisible();
  await captureScreenshots(page, 'settings-cache-cleared');
});

test('a map cache that cannot be cleared', async ({ page }) => {
  await overrideAdapters(page, adapters => {
    adapters.tileCache.clear = () => Promise.reject(new Error('database is locked'));
  });
  await openSettings(page);
  await tapControl(page, 'Clear map cache');
  await tapControl(page, 'Clear');
  await expect(page.getByText('could not be cleared')).toBeVisible();
  await captureScreenshots(page, 'settings-cache-failed');
});

test('Settings in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openSettings(page);
  await captureScreenshots(page, 'settings-landscape');
});

test.describe('on a small phone in Portuguese', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'pt-BR' });

  test('Settings at both text sizes', async ({ page }) => {
    await openSettings(page, 'Configurações');
    await captureScreenshots(page, 'settings-small');
    await doubleTextSize(page);
    await captureScreenshots(page, 'settings-large-text');
  });
});
