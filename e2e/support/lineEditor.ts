import type { Page } from '@playwright/test';
import { openSampleRoute, tapControl, waitForMapIdle } from './appActions';

export function getHandle(page: Page, label: string, surface: 'map' | 'profile') {
  return page.getByRole('slider', { name: `${label} handle on the ${surface}`, exact: true });
}

export async function openLineEditor(
  page: Page,
  routeName: string,
  menuItem: 'Trim' | 'Split' | 'Move start',
) {
  await openSampleRoute(page, routeName);
  await tapControl(page, 'Route menu');
  await tapControl(page, menuItem);
  await page.getByRole('slider', { name: 'handle on the map' }).first().waitFor();
  await waitForMapIdle(page);
}
