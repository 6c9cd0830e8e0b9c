import { openSampleRoute, tapControl, waitForMapIdle } from './support/appActions';
import { expect, test } from './support/test';
import { dragByTouch, startTouch } from './support/touch';

test.beforeEach(({ page }) => openSampleRoute(page, 'Zirbenweg'));

test('updates the longitude when the pin is dragged east', async ({ page }) => {
  await tapControl(page, 'Boscheben');
  await tapControl(page, 'Edit');
  const longitude = page.getByLabel('Longitude');
  await expect(longitude).toHaveValue('11.47647');
  await waitForMapIdle(page);

  await dragByTouch(page.getByLabel('Waypoint position'), 100, 0);

  // At zoom 14, 100 points are 100 × 360 / (512 × 2¹⁴) = 0.0043 degrees.
  await expect.poll(async () => Number(await longitude.inputValue())).toBeCloseTo(11.4808, 2.7);
});

test('opens the editor when the map is long-pressed', async ({ page }) => {
  await startTouch(page, { x: 100, y: 200 });
  await expect(page.getByRole('heading', { name: 'Add waypoint' })).toBeVisible();
});
