import type { Page } from '@playwright/test';
import { buildStraightGpx } from '../test/fixtures/buildStraightGpx';
import {
  getSamplePath,
  pickFiles,
  tapControl,
  waitForDoubleTapGuard,
  waitForMapIdle,
} from './support/appActions';
import { buildPickedFile } from './support/buildPickedFile';
import { findColorPixels } from './support/findColorPixels';
import { expect, test } from './support/test';
import { dragByTouch, getCenter, startTouch } from './support/touch';

const ROUTE_COLOR = '#2563EB';
/** The part of the map between the overlay chips and the stats card. */
const MAP_AREA = { x: 0, y: 120, width: 390, height: 500 };

function getRow(page: Page, routeName: string) {
  return page.getByRole('button', { name: `${routeName},` });
}

async function scrollToRow(page: Page, routeName: string) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getRow(page, routeName)).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
}

test('imports a file, draws it, keeps it across a reload and deletes it by swipe', async ({
  page,
}) => {
  await page.goto('/?samples=none');
  await pickFiles(page, getSamplePath('nordkette-ridge-loop.gpx'));
  await waitForMapIdle(page);
  await expect
    .poll(async () => (await findColorPixels(page, ROUTE_COLOR, MAP_AREA)).count)
    .toBeGreaterThan(1000);

  await page.reload();
  await dragByTouch(getRow(page, 'Nordkette ridge loop'), -140, 0);
  await page.getByRole('button', { name: 'Delete' }).tap();
  await waitForDoubleTapGuard(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  await expect(page.getByText('No routes yet')).toBeVisible();

  await page.reload();
  await expect(page.getByText('No routes yet')).toBeVisible();
});

test('selects a row by long-press', async ({ page }) => {
  await page.goto('/');

  const touch = await startTouch(page, await getCenter(getRow(page, 'Three lakes run')));
  await expect(page.getByText('1 selected')).toBeVisible();
  await touch.release();
  await tapControl(page, /^Karwendel hut tour/, 'checkbox');

  await expect(page.getByText('2 selected')).toBeVisible();
});

test.describe('a list of 40 routes', () => {
  test.beforeEach(async ({ page }) => {
    const names = Array.from({ length: 40 }, (_, index) => `Route ${index + 1}`);
    await page.goto('/?samples=none');
    await pickFiles(
      page,
      names.map(name => buildPickedFile(`${name}.gpx`, buildStraightGpx(name))),
    );
    await tapControl(page, 'Done');
    await expect(page.getByText('Done')).toBeHidden();
  });

  test('scrolls its last row clear of the Import button', async ({ page }) => {
    await scrollToRow(page, 'Route 1');

    await expect(async () => {
      const row = (await getRow(page, 'Route 1').boundingBox())!;
      const button = (await page.getByRole('button', { name: 'Import' }).boundingBox())!;
      expect(row.y + row.height).toBeLessThan(button.y);
    }).toPass();
  });

  test('closes a swiped row when another is swiped', async ({ page }) => {
    const closedCenter = await getCenter(getRow(page, 'Route 40'));
    await dragByTouch(getRow(page, 'Route 40'), -140, 0);
    await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();

    await dragByTouch(getRow(page, 'Route 39'), -140, 0);

    await expect.poll(() => getCenter(getRow(page, 'Route 40'))).toEqual(closedCenter);
  });

  test('closes a swiped row that is recycled for another route', async ({ page }) => {
    await dragByTouch(getRow(page, 'Route 40'), -140, 0);
    await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();

    await tapControl(page, 'Name', 'radio');
    await expect(getRow(page, 'Route 1')).toBeVisible();

    const rows = page.getByRole('button', { name: /^Route \d+,/ });
    await expect(async () => {
      const leftEdges = await rows.evaluateAll(elements =>
        elements.map(row => row.getBoundingClientRect().x),
      );
      expect(new Set(leftEdges).size).toBe(1);
    }).toPass();
  });
});
