import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { overrideAdapters } from '../support/appActions';
import { captureScreenshots } from '../support/captureScreenshots';
import { test } from '../support/test';

const ROUTE_FAULTS: Record<string, (adapters: PlatformAdapters) => void> = {
  'route-loading': ({ database }) => {
    database.transaction = () => new Promise(() => undefined);
  },
  'route-load-failed': ({ database }) => {
    database.transaction = () => Promise.reject(new Error('Injected fault'));
  },
  'route-not-found': ({ database }) => {
    database.transaction = work => work({ execute: async () => [] });
  },
  'app-render-error': adapters => {
    adapters.MapView = () => {
      throw new Error('Injected fault');
    };
  },
};

test.use({ expectedConsolePattern: /Injected fault/ });

test('app-storage-error', async ({ page }) => {
  await overrideAdapters(page, ({ database }) => {
    database.open = () => Promise.reject(new Error('Injected fault'));
  });
  await page.goto('/');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreenshots(page, 'app-storage-error');
});

for (const [state, injectFault] of Object.entries(ROUTE_FAULTS)) {
  test(state, async ({ page }) => {
    await overrideAdapters(page, injectFault);
    await page.goto('/');
    await page.getByText('Zirbenweg').tap();
    await page.getByRole('button', { name: /^Back/ }).first().waitFor();
    await captureScreenshots(page, state);
  });
}
