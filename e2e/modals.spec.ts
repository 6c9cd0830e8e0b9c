import { openSampleRoute, tapControl } from './support/appActions';
import { expect, test } from './support/test';
import { startTouch } from './support/touch';

test('a double click leaves the sheet that it opens open', async ({ page }) => {
  await page.goto('/?samples=none');
  await tapControl(page, 'Settings');

  await page.getByRole('button', { name: 'Default map style' }).dblclick();
  await tapControl(page, 'Imagery', 'radio');

  await expect(page.getByRole('button', { name: 'Default map style: Imagery' })).toBeVisible();
});

test('a tap beside a dialog keeps its typed text', async ({ page }) => {
  await openSampleRoute(page, 'Zirbenweg');
  await tapControl(page, 'Rename Zirbenweg');
  await page.getByLabel('Route name').fill('Pine trail');

  const touch = await startTouch(page, { x: 195, y: 120 });
  await touch.release();
  await tapControl(page, 'Save');

  await expect(page.getByRole('button', { name: 'Rename Pine trail' })).toBeVisible();
});
