import type { Page } from '@playwright/test';
import { tapControl } from './support/appActions';
import { getHandle, openLineEditor } from './support/lineEditor';
import { expect, test } from './support/test';
import { dragByTouch, getCenter } from './support/touch';

const GRAVEL_ROUND_KM = 65.6;

async function readFigure(page: Page, label: string) {
  const text = await page.getByLabel(new RegExp(`^${label}: `)).getAttribute('aria-label');
  return Number(text!.replace(/[^\d.]/g, ''));
}

test('dragging a trim handle on the profile saves the previewed distance', async ({ page }) => {
  await openLineEditor(page, 'Karwendel gravel round', 'Trim');
  const endHandle = getHandle(page, 'End', 'profile');
  const gripDistance =
    (await getCenter(endHandle)).x - (await getCenter(getHandle(page, 'Start', 'profile'))).x;

  await dragByTouch(endHandle, -gripDistance / 2, 0);
  await expect.poll(() => readFigure(page, 'New distance')).toBeLessThan(0.55 * GRAVEL_ROUND_KM);
  const distanceKm = await readFigure(page, 'New distance');
  await tapControl(page, 'Apply');

  await expect.poll(() => readFigure(page, 'Distance')).toBe(distanceKm);
});

test('dragging a trim handle on the map moves its handle on the profile', async ({ page }) => {
  await openLineEditor(page, 'Karwendel hut tour', 'Trim');
  const profileHandle = getHandle(page, 'Start', 'profile');
  const initialX = (await getCenter(profileHandle)).x;

  await dragByTouch(getHandle(page, 'Start', 'map'), 120, 0);

  await expect.poll(async () => (await getCenter(profileHandle)).x).toBeGreaterThan(initialX + 50);
});

test('the end handle of a loop can be dragged without the start handle', async ({ page }) => {
  await openLineEditor(page, 'Karwendel gravel round', 'Trim');

  await dragByTouch(getHandle(page, 'End', 'map'), -15, -80);

  await expect.poll(() => readFigure(page, 'End')).toBeLessThan(GRAVEL_ROUND_KM - 2);
  expect(await readFigure(page, 'Start')).toBe(0);
});

test('a tap on the profile moves the split point there', async ({ page }) => {
  await openLineEditor(page, 'Karwendel gravel round', 'Split');
  const { x } = await getCenter(page.getByText('20 km', { exact: true }).last());
  const { y } = await getCenter(getHandle(page, 'Split point', 'profile'));

  await page.touchscreen.tap(x, y);

  await expect.poll(() => readFigure(page, 'First stage')).toBeCloseTo(20, 0);
});
