import { expect, type Page } from '@playwright/test';
import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';

export function getSamplePath(fileName: string) {
  return `dev/samples/${fileName}`;
}

export function waitForDoubleTapGuard(page: Page) {
  return page.getByTestId('double-tap-guard').waitFor({ state: 'detached' });
}

export async function tapControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' | 'checkbox' = 'button',
) {
  // Playwright would retry the tap, and it scrolls the control elsewhere before each retry.
  await waitForDoubleTapGuard(page);
  await page.getByRole(role, { name, exact: true }).tap();
}

export async function waitForMapIdle(page: Page) {
  await expect(page.getByTestId('map').last()).toHaveAttribute('data-idle', 'true');
}

/** Launches the preview with its samples and opens the route with this name. */
export async function openSampleRoute(page: Page, routeName: string, query = '') {
  await page.goto(`/${query}`);
  await page.getByText(routeName, { exact: true }).tap();
  await waitForMapIdle(page);
}

/** Taps Import and picks the files. */
export async function pickFiles(page: Page, files: Parameters<Page['setInputFiles']>[1]) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Import');
  await (await fileChooser).setFiles(files);
}

/** Runs `override` in the browser before the app starts. Call it before page.goto. */
export function overrideAdapters(page: Page, override: (adapters: PlatformAdapters) => void) {
  return page.addInitScript(
    `addEventListener('adapterscreated', event => (${override})(event.detail))`,
  );
}
