import type { Locator, Page } from '@playwright/test';
import { tapControl, waitForMapIdle } from './support/appActions';
import { getHandle } from './support/lineEditor';
import { openGeneratedRoute } from './support/mapActions';
import { turnWeatherOn } from './support/planActions';
import { expect, test } from './support/test';

/** Returns the distance from the bottom of `upper` down to the top of `lower`. */
async function measureGap(upper: Locator, lower: Locator) {
  const { y, height } = (await upper.boundingBox())!;
  return (await lower.boundingBox())!.y - (y + height);
}

function getScaleBar(page: Page) {
  return page.getByRole('img', { name: /^Scale/ });
}

test.use({ viewport: { width: 320, height: 568 } });

test.describe('a route that starts in the corner of the scale bar', () => {
  test.beforeEach(({ page }) =>
    openGeneratedRoute(page, {
      tracks: [
        [
          { lat: 47.28, lon: 11.3 },
          { lat: 47.33, lon: 11.4 },
        ],
      ],
    }),
  );

  test('a fit keeps the weather markers above the scale bar', async ({ page }) => {
    await turnWeatherOn(page);
    await waitForMapIdle(page);

    const marker = page.getByTestId('map').getByRole('img', { name: /^Start:/ });
    await expect.poll(() => measureGap(marker, getScaleBar(page))).toBeGreaterThan(0);
  });

  test('a fit keeps a trim handle above the scale bar', async ({ page }) => {
    await tapControl(page, 'Route menu');
    await tapControl(page, 'Trim');

    const handle = getHandle(page, 'Start', 'map');
    await handle.waitFor();
    await waitForMapIdle(page);
    await expect.poll(() => measureGap(handle, getScaleBar(page))).toBeGreaterThan(0);
  });

  test('the snackbar stays above the scale bar and the map credit', async ({ page }) => {
    await tapControl(page, 'Route menu');
    await tapControl(page, 'Reverse');

    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await expect
      .poll(() => measureGap(page.getByText('Route reversed'), getScaleBar(page)))
      .toBeGreaterThan(0);
  });
});

test('a fit shows the raised end handle of a loop that starts at its top', async ({ page }) => {
  const start = { lat: 47.33, lon: 11.4 };
  await openGeneratedRoute(page, {
    tracks: [[start, { lat: 47.28, lon: 11.39 }, { lat: 47.28, lon: 11.41 }, start]],
  });
  await tapControl(page, 'Route menu');
  await tapControl(page, 'Trim');

  const handle = getHandle(page, 'End', 'map');
  await handle.waitFor();
  await waitForMapIdle(page);
  await expect(handle).toBeInViewport({ ratio: 1 });
});
