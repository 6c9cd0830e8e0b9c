import { openSampleRoute, tapControl, waitForMapIdle } from './support/appActions';
import { findColorPixels } from './support/findColorPixels';
import { expect, test } from './support/test';
import { dragByTouch, getCenter, startTouch } from './support/touch';

const CURSOR_COLOR = '#2563EB';
/** The map between the overlay chips and the raised sheet. */
const MAP_AREA = { x: 0, y: 115, width: 390, height: 320 };

test('moves the dot on the map when the profile is swiped up and dragged', async ({ page }) => {
  await openSampleRoute(page, 'Innsbruck to Kühtai');
  // With slope colours, the dot is the only blue on the map.
  await tapControl(page, 'Slope', 'switch');
  await dragByTouch(page.getByLabel(/^Gain/), 0, -150);
  const profile = page.getByRole('slider', { name: 'Elevation profile' });
  await expect(profile).toBeInViewport({ ratio: 1 });
  await waitForMapIdle(page);
  const findDotX = async () => (await findColorPixels(page, CURSOR_COLOR, MAP_AREA)).center.x;

  // The route runs from east to west.
  const touch = await startTouch(page, await getCenter(profile));
  await touch.moveBy(-90, 0);
  await expect.poll(findDotX).toBeGreaterThan(230);
  await touch.moveBy(180, 0);
  await expect.poll(findDotX).toBeLessThan(160);
});

test('shows the plan after a drag that ends past the full height', async ({ page }) => {
  await openSampleRoute(page, 'Three lakes run');
  await dragByTouch(page.getByLabel(/^Highest/), 0, -740);
  await expect(page.getByRole('radiogroup', { name: 'Activity' })).toBeInViewport();
});

test('shows the plan link again after a drag that ends past the lowest height', async ({
  page,
}) => {
  await openSampleRoute(page, 'Three lakes run');
  await tapControl(page, 'Show the elevation profile');
  await expect(page.getByRole('img', { name: /^Slope colours/ })).toBeInViewport({ ratio: 1 });
  await waitForMapIdle(page);
  await dragByTouch(page.getByLabel(/^Gain/), 0, 280);
  await expect(page.getByRole('button', { name: /^Plan:/ })).toBeInViewport();
});
