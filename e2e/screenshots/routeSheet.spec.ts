import { buildNorthboundPoints } from '../../test/fixtures/buildSegments';
import { openSampleRoute, tapControl } from '../support/appActions';
import { captureScreenshots } from '../support/captureScreenshots';
import { openGeneratedRoute } from '../support/mapActions';
import { test } from '../support/test';

const ELEVATIONS_BY_STATE = {
  'profile-flat': Array.from({ length: 200 }, () => 12),
  'profile-partial': Array.from({ length: 200 }, (_, index) =>
    index < 60 ? undefined : 900 + 150 * Math.sin(index / 20),
  ),
};

test('route with elevation', async ({ page }) => {
  await openSampleRoute(page, 'Karwendel gravel round');
  await captureScreenshots(page, 'route-summary');
  await tapControl(page, 'Show the elevation profile');
  await captureScreenshots(page, 'profile-idle');
  await tapControl(page, 'Slope', 'switch');
  await page.getByRole('slider', { name: 'Elevation profile' }).tap({ position: { x: 75, y: 60 } });
  await captureScreenshots(page, 'profile-cursor');
});

test('route without elevation', async ({ page }) => {
  await openSampleRoute(page, 'Innsbruck old town');
  await tapControl(page, 'Show the elevation profile');
  await tapControl(page, 'Slope', 'switch');
  await captureScreenshots(page, 'profile-no-elevation');
});

for (const [state, elevations] of Object.entries(ELEVATIONS_BY_STATE)) {
  test(state, async ({ page }) => {
    await openGeneratedRoute(page, {
      name: 'Northbound',
      tracks: [buildNorthboundPoints(elevations, 100, 20_000)],
    });
    await tapControl(page, 'Show the elevation profile');
    await captureScreenshots(page, state);
  });
}
