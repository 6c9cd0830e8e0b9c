import { openSampleRoute, tapControl } from '../support/appActions';
import { captureScreenshots } from '../support/captureScreenshots';
import { test } from '../support/test';

test('route sheet', async ({ page }) => {
  await openSampleRoute(page, 'Nordkette ridge loop');
  await captureScreenshots(page, 'route-summary');
  await tapControl(page, 'Show the elevation profile');
  await captureScreenshots(page, 'profile-idle');
  await page.getByRole('slider', { name: 'Elevation profile' }).tap();
  await captureScreenshots(page, 'profile-cursor');
  await tapControl(page, 'Pfeishütte');
  await captureScreenshots(page, 'waypoint-sheet');
  await tapControl(page, 'Edit');
  await captureScreenshots(page, 'waypoint-edit');
});
