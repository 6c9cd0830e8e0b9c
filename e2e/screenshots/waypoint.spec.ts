import { openSampleRoute, tapControl } from '../support/appActions';
import { captureScreenshots, doubleTextSize } from '../support/captureScreenshots';
import { test } from '../support/test';
import { startTouch } from '../support/touch';

test('edit a waypoint', async ({ page }) => {
  await openSampleRoute(page, 'Nordkette ridge loop');
  await tapControl(page, 'Pfeishütte');
  await captureScreenshots(page, 'waypoint-sheet');
  await tapControl(page, 'Edit');
  await captureScreenshots(page, 'waypoint-edit');
  await tapControl(page, 'Delete');
  await captureScreenshots(page, 'waypoint-delete');
  await tapControl(page, 'Cancel');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByLabel('Latitude').fill('91');
  await page.getByLabel('Longitude').fill('east');
  await tapControl(page, 'Save');
  await captureScreenshots(page, 'waypoint-errors');
  await tapControl(page, 'Cancel');
  await captureScreenshots(page, 'waypoint-discard');
});

test('add a waypoint', async ({ page }) => {
  await openSampleRoute(page, 'Nordkette ridge loop');
  const touch = await startTouch(page, { x: 200, y: 420 });
  await page.getByRole('heading', { name: 'Add waypoint' }).waitFor();
  await touch.release();
  await captureScreenshots(page, 'waypoint-add');
  // A browser shows no keyboard, so the window shrinks to the height that one leaves.
  await page.getByRole('textbox', { name: 'Name' }).fill('Bench');
  await page.setViewportSize({ width: 390, height: 500 });
  await captureScreenshots(page, 'waypoint-keyboard');
});

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR', viewport: { width: 320, height: 568 } });

  test('editor layouts', async ({ page }) => {
    await openSampleRoute(page, 'Nordkette ridge loop');
    await tapControl(page, 'Pfeishütte');
    await tapControl(page, 'Editar');
    await page.getByRole('textbox', { name: 'Nome' }).fill('Refúgio da crista '.repeat(5));
    await captureScreenshots(page, 'waypoint-small');
    await page.setViewportSize({ width: 844, height: 390 });
    await captureScreenshots(page, 'waypoint-landscape');
    await page.setViewportSize({ width: 820, height: 1180 });
    await captureScreenshots(page, 'waypoint-tablet');
    await page.setViewportSize({ width: 390, height: 844 });
    await doubleTextSize(page);
    await captureScreenshots(page, 'waypoint-large-text');
  });
});
