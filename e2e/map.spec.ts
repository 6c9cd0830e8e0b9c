import type { Page } from '@playwright/test';
import { openSampleRoute, tapControl, waitForMapIdle } from './support/appActions';
import { findColorPixels } from './support/findColorPixels';
import { buildManyWaypoints, chooseMapStyle, openGeneratedRoute } from './support/mapActions';
import { expect, isRemoteUrl, test } from './support/test';
import { getCenter, startTouch } from './support/touch';

const ROUTE_NAME = 'Nordkette ridge loop';
const LINE_COLOR = '#2563EB';
/** Between the legend and the sheet. */
const MAP_AREA = { x: 0, y: 160, width: 390, height: 460 };

async function countPixels(page: Page, color: string, area = MAP_AREA) {
  return (await findColorPixels(page, color, area)).count;
}

function locateMarker(page: Page, name: string) {
  return getCenter(page.getByRole('img', { name, exact: true }));
}

async function panMap(page: Page) {
  const touch = await startTouch(page, { x: 300, y: 500 });
  await touch.moveBy(-80, -40);
  await touch.release();
  await waitForMapIdle(page);
}

test('Fit to route undoes a pan', async ({ page }) => {
  await openSampleRoute(page, ROUTE_NAME);
  const fittedPosition = await locateMarker(page, 'Start');
  await panMap(page);
  expect((await locateMarker(page, 'Start')).x).toBeLessThan(fittedPosition.x - 40);

  await tapControl(page, 'Fit to route');

  await expect.poll(() => locateMarker(page, 'Start')).toEqual(fittedPosition);
});

test('a style change keeps the camera and redraws the line', async ({ page }) => {
  await openSampleRoute(page, ROUTE_NAME);
  await panMap(page);
  const pannedPosition = await locateMarker(page, 'Start');

  await chooseMapStyle(page, 'Dark Gray');

  await expect.poll(() => countPixels(page, '#60A5FA')).toBeGreaterThan(500);
  expect(await locateMarker(page, 'Start')).toEqual(pannedPosition);
});

test('Slope recolours the line', async ({ page }) => {
  await openSampleRoute(page, ROUTE_NAME);

  await tapControl(page, 'Slope', 'switch');

  await expect.poll(() => countPixels(page, '#8F1520')).toBeGreaterThan(500);
});

test('a line across the antimeridian joins its ends the short way', async ({ page }) => {
  await openGeneratedRoute(page, {
    tracks: [
      [
        { lat: -17, lon: 178 },
        { lat: -17, lon: -178 },
      ],
    ],
  });

  const start = await locateMarker(page, 'Start');
  const finish = await locateMarker(page, 'Finish');

  expect(finish.x - start.x).toBeGreaterThan(300);
  for (const x of [start.x, finish.x - 150]) {
    const area = { x, y: start.y - 5, width: 150, height: 10 };
    await expect.poll(() => countPixels(page, LINE_COLOR, area)).toBeGreaterThan(100);
  }
});

test('9,000 waypoints are dots with at most 40 pins that can be opened', async ({ page }) => {
  await openGeneratedRoute(page, { waypoints: buildManyWaypoints() });
  const pins = page.getByTestId('map').getByRole('button');
  await expect.poll(() => countPixels(page, LINE_COLOR)).toBeGreaterThan(1_000);
  expect(await pins.count()).toBeLessThanOrEqual(40);

  await pins.first().tap();

  await expect(page.getByRole('dialog', { name: 'Camp 1' })).toBeVisible();
});

test.describe('without tiles', () => {
  test.use({ expectedConsolePattern: /Failed to load resource/ });

  test('the line is drawn on plain grey, with a notice', async ({ page }) => {
    await page.context().route(isRemoteUrl, route => route.abort());

    await openSampleRoute(page, ROUTE_NAME);

    await expect(page.getByText('Map background unavailable')).toBeVisible();
    await expect.poll(() => countPixels(page, LINE_COLOR)).toBeGreaterThan(500);
    expect(await countPixels(page, '#ECECEC')).toBeGreaterThan(
      0.7 * MAP_AREA.width * MAP_AREA.height,
    );
  });
});
